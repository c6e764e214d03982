import { Platform } from 'react-native';
import { useLocationAccess } from '../../hooks/use-location';
import type { LocationAccess } from '../../services/location-service';

interface LocationProblem {
  title: string;
  /** What to change, in the words of the platform's Settings. */
  instruction: string;
  /** Null when Check in stays available. */
  checkInDisabledReason: string | null;
}

const IS_ANDROID = Platform.OS === 'android';
export const BACKGROUND_OPTION_LABEL = IS_ANDROID ? '“Allow all the time”' : '“Always”';

const LOCATION_PROBLEMS: Record<LocationAccess, LocationProblem | null> = {
  granted: null,
  services_disabled: {
    title: 'Location is switched off',
    instruction: `Turn on ${IS_ANDROID ? 'Location' : 'Location Services under Privacy & Security'} to check in.`,
    checkInDisabledReason: 'Switch on location to check in',
  },
  foreground_denied: {
    title: 'Location access is off',
    instruction: `Set Location to ${BACKGROUND_OPTION_LABEL} to check in and share your position.`,
    checkInDisabledReason: 'Allow location access to check in',
  },
  background_denied: {
    title: 'Background location is off',
    instruction: `Set Location to ${BACKGROUND_OPTION_LABEL} to check in and share your position.`,
    checkInDisabledReason: 'Allow background location to check in',
  },
  approximate: {
    title: 'Your location is approximate',
    instruction: `Turn on ${IS_ANDROID ? '“Use precise location”' : '“Precise Location”'}, or each check-in needs a review.`,
    checkInDisabledReason: null,
  },
};

export function useLocationProblem(): LocationProblem | null {
  const access = useLocationAccess();
  return access && LOCATION_PROBLEMS[access];
}
