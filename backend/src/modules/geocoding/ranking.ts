import { calculateDistanceM } from '@waypost/domain/geo';
import { type Candidate, PENALTIES } from './candidate';
import { type CompanyArea, isOutsideArea } from './company-area';

interface Rank {
  candidate: Candidate;
  penalty: number;
  prominence: number;
  distanceM: number;
}

function buildRank(candidate: Candidate, area: CompanyArea): Rank {
  const isOutside = isOutsideArea(candidate, area);
  return {
    candidate,
    penalty: candidate.textPenalty + candidate.numberPenalty + (isOutside ? PENALTIES.outsideCompanyArea : 0),
    // Within the company's area, the nearer locality ranks above the larger one.
    prominence: isOutside || !area.center ? candidate.prominence : 0,
    distanceM: area.center ? calculateDistanceM(area.center, candidate) : 0,
  };
}

function compareRanks(first: Rank, second: Rank): number {
  return (
    first.penalty - second.penalty ||
    second.prominence - first.prominence ||
    first.distanceM - second.distanceM
  );
}

/** Orders best first, and drops the candidates that are far worse than the best. */
export function rankCandidates(candidates: Candidate[], area: CompanyArea): Candidate[] {
  const ranks = candidates.map((candidate) => buildRank(candidate, area)).sort(compareRanks);
  const penaltyLimit = (ranks[0]?.penalty ?? 0) + PENALTIES.unexplainedWord;
  return ranks.filter(({ penalty }) => penalty <= penaltyLimit).map(({ candidate }) => candidate);
}
