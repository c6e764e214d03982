import { SECOND_MS } from '@waypost/domain/time';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, useOverlay } from '../../components/ui';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../services/services-context';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { deviceClock } = useServices();
  const { showToast } = useOverlay();
  const [sentAt, setSentAt] = useState(() => deviceClock.getNow());
  const [now, setNow] = useState(sentAt);

  // Reads the clock instead of counting ticks: timers pause while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => setNow(deviceClock.getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [deviceClock]);

  const resending = useAsyncAction(
    async () => {
      await onResend();
      setSentAt(deviceClock.getNow());
      showToast('We sent you a new code');
    },
    (errorMessage) => showToast(errorMessage, 'error'),
  );

  const elapsedSeconds = Math.max(0, Math.round((now.getTime() - sentAt.getTime()) / SECOND_MS));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  return (
    <Button
      variant="link"
      label={
        remainingSeconds > 0 ? `Resend in 0:${String(remainingSeconds).padStart(2, '0')}` : 'Resend code'
      }
      isDisabled={remainingSeconds > 0}
      isLoading={resending.isRunning}
      onPress={resending.run}
    />
  );
}
