import { useRef } from 'react';
import { useServices } from '../services/services-context';

/**
 * Returns a function that adds a clientId to a request. Resending an equal request reuses the clientId,
 * so that saving again after a lost response writes nothing twice.
 */
export function useClientId(): <Request extends object>(request: Request) => Request & { clientId: string } {
  const { createId } = useServices();
  const lastRequestRef = useRef({ json: '', clientId: '' });

  return (request) => {
    const json = JSON.stringify(request);
    if (json !== lastRequestRef.current.json) lastRequestRef.current = { json, clientId: createId() };
    return { ...request, clientId: lastRequestRef.current.clientId };
  };
}
