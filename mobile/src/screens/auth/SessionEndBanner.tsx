import type { ReactNode } from 'react';
import { Banner } from '../../components/ui';
import { formatCount } from '../../format/text';
import type { SessionEndReason } from '../../session/user-session';

export function describeDiscardedChanges(changeCount: number): string {
  return `${formatCount(changeCount, 'unsent change was', 'unsent changes were')} discarded.`;
}

export interface SessionEndBannerProps {
  endReason?: SessionEndReason;
  unsentChangeCount?: number;
}

/** Says why the app signed the user out. */
export function SessionEndBanner({ endReason, unsentChangeCount = 0 }: SessionEndBannerProps): ReactNode {
  if (endReason === 'session_invalid') {
    const purpose =
      unsentChangeCount > 0 ? `send your ${formatCount(unsentChangeCount, 'saved change')}` : 'continue';
    return <Banner severity="info" title="Your session has ended" message={`Sign in again to ${purpose}.`} />;
  }
  if (endReason === 'user_deactivated') {
    const discardedChanges = unsentChangeCount > 0 ? ` ${describeDiscardedChanges(unsentChangeCount)}` : '';
    return (
      <Banner
        severity="warning"
        title="Your account was deactivated"
        message={`Your company's data was removed from this phone.${discardedChanges} Ask your admin if this is a mistake.`}
      />
    );
  }
  return null;
}
