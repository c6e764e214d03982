import type { Server as HttpServer } from 'node:http';
import type { ServerContext } from '../context';

export interface SocketServer {
  close(): Promise<void>;
}

export function startSocketServer(_context: ServerContext, _httpServer: HttpServer): Promise<SocketServer> {
  return Promise.resolve({ close: () => Promise.resolve() });
}
