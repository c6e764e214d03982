import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import { type Candidate, PENALTIES } from './candidate';
import { type CompanyArea, isOutsideArea } from './company-area';

const SAME_SITE_DISTANCE_M = 200;

export function isSameSite(first: Point, second: Point): boolean {
  return calculateDistanceM(first, second) <= SAME_SITE_DISTANCE_M;
}

/** A street that fits the text counts even without the house number, since address data has gaps. */
function isAlternative(other: Candidate, best: Candidate): boolean {
  if (other.matchLevel === 'locality' || isSameSite(other, best)) return false;
  if (other.matchLevel === 'address' && other.streetKey === best.streetKey) {
    return other.textPenalty <= best.textPenalty + PENALTIES.unverifiedCode;
  }
  // Source data often omits the city on a part of a street.
  const isSameStreetMatch =
    other.matchLevel === 'street' && other.streetKey === best.streetKey && !other.city;
  return !isSameStreetMatch && other.textPenalty <= best.textPenalty;
}

export function isHighConfidence(best: Candidate, candidates: Candidate[], area: CompanyArea): boolean {
  if (!best.isReliable) return false;
  // A query without a city means the company's own area, even where that area has no address data.
  if (!best.isAreaConfirmed && isOutsideArea(best, area)) return false;
  return !candidates.some((other) => isAlternative(other, best));
}
