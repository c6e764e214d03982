import type { Company } from '@waypost/domain/company';
import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import moment from 'moment-timezone';
import type { CompanyScope } from '../../database/database';
import { findSavedAddressCenter } from './saved-addresses.queries';

const AREA_RADIUS_M = 100_000;

export interface GeocodingScope extends CompanyScope {
  company: Pick<Company, 'id' | 'timezone'>;
}

export interface CompanyArea {
  /** Null until the company saves an address. */
  center: Point | null;
  /** The countries of the company's timezone. */
  countryCodes: string[];
}

export async function findCompanyArea(scope: GeocodingScope): Promise<CompanyArea> {
  return {
    center: await findSavedAddressCenter(scope),
    countryCodes: moment.tz.zone(scope.company.timezone)?.countries() ?? [],
  };
}

export function isOutsideArea(point: Point, { center }: CompanyArea): boolean {
  return center !== null && calculateDistanceM(center, point) > AREA_RADIUS_M;
}
