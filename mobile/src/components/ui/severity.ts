import type { IconName } from './Icon';

/** Each severity is also the name of its colour. */
export type Severity = 'info' | 'success' | 'warning' | 'error';

export const SEVERITY_ICONS: Record<Severity, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};
