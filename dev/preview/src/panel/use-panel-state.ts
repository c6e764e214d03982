import type { PanelState } from '@waypost/dev-server/panel-state';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const EMPTY_STATE: PanelState = { logins: [], lastCode: null, nextTask: null };

export function usePanelState(apiUrl: string): PanelState {
  const [panelState, setPanelState] = useState(EMPTY_STATE);
  useEffect(() => {
    const pollState = (): void =>
      void fetch(`${apiUrl}/dev/panel-state`)
        .then((response) => response.json() as Promise<PanelState>)
        .then(setPanelState, () => setPanelState(EMPTY_STATE));
    pollState();
    const timer = setInterval(pollState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);
  return panelState;
}
