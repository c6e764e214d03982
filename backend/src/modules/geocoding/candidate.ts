import type { Point } from '@waypost/domain/geo';
import type { MatchLevel } from '@waypost/domain/geocoding';

/** What each difference between a query and a candidate costs. The lowest total ranks first. */
export const PENALTIES = {
  numberInOtherPart: 1,
  omittedGenericWord: 3,
  unverifiedCode: 3,
  surroundingArea: 5,
  interpolatedNumber: 6,
  prefix: 7,
  otherPostcode: 8,
  outsideCompanyArea: 8,
  unknownNumber: 11,
  typo: 12,
  omittedDistinctiveWord: 13,
  unexplainedWord: 20,
  unknownStreet: 39,
};

/** A possible result from the imported addresses or the bundled localities. */
export interface Candidate extends Point {
  label: string;
  matchLevel: MatchLevel;
  /** Orders localities of one name. 0 for a street. */
  prominence: number;
  /** Empty for a locality. */
  streetKey: string;
  /** Empty when the source data names no city. */
  city: string;
  /** How much the names differ from the query. */
  textPenalty: number;
  /** How imprecisely the house number was located. */
  numberPenalty: number;
  /** The query names its city or postcode. */
  isAreaConfirmed: boolean;
  /** Precise, and accounts for the whole query. Other candidates can still make it ambiguous. */
  isReliable: boolean;
}
