import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
