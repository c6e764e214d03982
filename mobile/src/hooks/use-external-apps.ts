import type { Point } from '@waypost/domain/geo';
import { Platform } from 'react-native';
import { useOverlay } from '../components/ui';
import { useServices } from '../services/services-context';

interface ExternalApps {
  callPhone: (phoneNumber: string) => void;
  openDirections: (destination: Point) => void;
}

/** Dials the first number in the text: the digits of an extension would make it another number. */
function buildPhoneUrl(phoneNumber: string): string {
  const firstNumber = /\+?[\d(][\d\s()./-]*/.exec(phoneNumber)?.[0] ?? '';
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

function buildDirectionsUrl({ lat, lng }: Point): string {
  return Platform.OS === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}`;
}

export function useExternalApps(): ExternalApps {
  const { linking } = useServices();
  const { showToast } = useOverlay();

  function openUrl(url: string, failureMessage: string): void {
    linking.openUrl(url).catch(() => showToast(failureMessage, 'error'));
  }

  return {
    callPhone: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber), "This device can't make calls."),
    openDirections: (destination) =>
      openUrl(buildDirectionsUrl(destination), 'Install a maps app to get directions.'),
  };
}
