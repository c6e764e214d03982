// Ruin and recreate under simulated annealing, after "Slack Induction by String Removals" (SISR) by
// Christiaens and Vanden Berghe.
import { sortByPriority, sortByRandomCriterion } from './insertion-order';
import { assignNeighbors } from './neighbors';
import type { Problem, Solution } from './problem';
import { Random } from './random';
import { recreateRoutes } from './recreate';
import { ruinRoutes } from './ruin';
import { SearchState } from './search-state';
import type { Stop } from './stop';

// Temperatures are multiples of the typical arc's travel time, so they suit any unit and any density.
const INITIAL_TEMPERATURE = 0.8;
const FINAL_TEMPERATURE = 0.04;
const ITERATIONS_PER_TEMPERATURE = 50;
/** Below 1, because a job of high priority may take the only position that suits another. */
const PRIORITY_ORDER_PROBABILITY = 0.7;

export interface SolveOptions {
  seed: number;
  /** The share of the budget that is used. The search cools as it rises, and ends at 1. */
  getProgress: (iterationCount: number) => number;
  /** Feasible routes to start from. */
  initialRoutes?: Solution['routes'];
}

function calculateTypicalTravelTime(stops: Stop[]): number {
  const travelTimes = stops.flatMap((stop) =>
    stop.likelySuccessors.map((next) => stop.getTravelTimeTo(next)),
  );
  return travelTimes.reduce((sum, travelTime) => sum + travelTime, 0) / Math.max(1, travelTimes.length);
}

function isBetterThan(state: SearchState, penalty: number, cost: number): boolean {
  return state.penalty < penalty || (state.penalty === penalty && state.getCost() < cost);
}

/** Returns whether the new solution was accepted. */
function runIteration(state: SearchState, temperature: number, random: Random): boolean {
  // The Metropolis criterion, drawn in advance so that recreateRoutes can return early.
  const maxCost = state.getCost() - temperature * Math.log(random.drawFraction());
  const stops = ruinRoutes(state, random);
  sortByRandomCriterion(stops, random);
  if (state.committedPenalty > 0 && random.drawBoolean(PRIORITY_ORDER_PROBABILITY)) sortByPriority(stops);
  recreateRoutes(state, stops, maxCost, random);

  const isAccepted = isBetterThan(state, state.committedPenalty, maxCost);
  if (isAccepted) state.commitChanges();
  else state.rollBackChanges();
  return isAccepted;
}

/** Leaves `state` at the best solution found. */
function runAnnealing(state: SearchState, getProgress: SolveOptions['getProgress'], random: Random): void {
  const initialTemperature = INITIAL_TEMPERATURE * Math.max(1, calculateTypicalTravelTime(state.stops));
  let best = { penalty: state.penalty, cost: state.getCost(), snapshot: state.takeSnapshot() };

  for (let iterationCount = 0; ; iterationCount += ITERATIONS_PER_TEMPERATURE) {
    const progress = getProgress(iterationCount);
    if (progress >= 1) break;
    const temperature = initialTemperature * (FINAL_TEMPERATURE / INITIAL_TEMPERATURE) ** progress;
    for (let index = 0; index < ITERATIONS_PER_TEMPERATURE; index++) {
      if (runIteration(state, temperature, random) && isBetterThan(state, best.penalty, best.cost)) {
        best = { penalty: state.penalty, cost: state.getCost(), snapshot: state.takeSnapshot() };
      }
    }
  }
  state.restoreSnapshot(best.snapshot);
}

function insertUnassignedStops(state: SearchState, random: Random): void {
  const stops = state.listUnassignedStops();
  sortByRandomCriterion(stops, random);
  sortByPriority(stops);
  recreateRoutes(state, stops, Infinity, random);
  state.commitChanges();
}

/** Minimises unassigned jobs by priority, then cost. No unassigned job fits into the returned routes. */
export function solveProblem(
  problem: Problem,
  { seed, getProgress, initialRoutes = [] }: SolveOptions,
): Solution {
  const state = new SearchState(problem, initialRoutes);
  if (state.stops.length === 0 || state.routes.length === 0) return state.buildSolution();

  const random = new Random(seed);
  const starts = state.routes.map((route) => route.start);
  assignNeighbors(state.stops, starts);
  insertUnassignedStops(state, random);
  runAnnealing(state, getProgress, random);
  insertUnassignedStops(state, random);
  return state.buildSolution();
}
