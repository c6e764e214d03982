import type { ReadonlyObservable } from '@waypost/mobile/services/observable-value';
import type { DeviceServices } from '@waypost/mobile/services/services';

type SocketFactory = DeviceServices['createSocket'];

/** Wraps `createSocket` so that its sockets close whenever the simulated phone is offline. */
export function createFakeSocketFactory(
  isOnline: ReadonlyObservable<boolean>,
  createSocket: SocketFactory,
): SocketFactory {
  return (url) => {
    const socket = createSocket(url);
    const closeIfOffline = (): void => {
      if (!isOnline.getValue()) socket.close();
    };
    const unsubscribe = isOnline.subscribe(closeIfOffline);
    socket.addEventListener('close', unsubscribe);
    closeIfOffline();
    return socket;
  };
}
