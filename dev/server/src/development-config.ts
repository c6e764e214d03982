import { networkInterfaces } from 'node:os';
import type { ServerConfig } from '@waypost/backend/config';

export const DEVELOPMENT_CONFIG: ServerConfig = {
  authSecret: 'development-only-auth-secret',
  trustProxy: 0,
  locationRetentionDays: 90,
};

export const API_PORT = Number(process.env.PORT ?? 3000);
export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

/** The address at which a phone on the same network reaches this machine. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}
