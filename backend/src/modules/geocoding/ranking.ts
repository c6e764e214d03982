import { calculateDistanceM } from '@waypost/domain/geo';
import { type Candidate, PENALTIES } from './candidate';
import { type CompanyArea, isOutsideArea } from './company-area';

/** Orders by penalty, then by nearness to the company, and drops candidates far worse than the best. */
export function rankCandidates(candidates: Candidate[], area: CompanyArea): Candidate[] {
  const entries = candidates
    .map((candidate) => ({
      candidate,
      penalty:
        candidate.textPenalty +
        candidate.numberPenalty +
        (isOutsideArea(candidate, area) ? PENALTIES.outsideCompanyArea : 0),
      distanceM: area.center ? calculateDistanceM(area.center, candidate) : 0,
      countryRank: area.countryCodes.includes(candidate.countryCode) ? 0 : 1,
    }))
    .sort(
      (first, second) =>
        first.penalty - second.penalty ||
        first.distanceM - second.distanceM ||
        first.countryRank - second.countryRank,
    );
  const penaltyLimit = (entries[0]?.penalty ?? 0) + PENALTIES.unexplainedWord;
  return entries.filter(({ penalty }) => penalty <= penaltyLimit).map(({ candidate }) => candidate);
}
