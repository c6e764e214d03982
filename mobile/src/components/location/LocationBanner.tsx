import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../services/services-context';
import { Banner, useOverlay } from '../ui';
import { useLocationProblem } from './location-problems';

/** Says which location setting to change, and opens it. Renders nothing while access is complete. */
export function LocationBanner(): ReactNode {
  const { location, shiftTracker } = useServices();
  const { showToast } = useOverlay();
  const problem = useLocationProblem();
  const openSettings = useAsyncAction(
    async () => {
      await location.openSettings();
      await shiftTracker.refreshAccess();
    },
    () => showToast("Open your phone's Settings to change this.", 'error'),
  );

  if (!problem) return null;
  return (
    <Banner
      severity="warning"
      icon="location"
      title={problem.title}
      message={problem.instruction}
      actionLabel="Settings"
      onPress={openSettings.run}
    />
  );
}
