import { ANDROID_CHANNEL_ID, type DeviceToken, type PushData } from '@waypost/domain/push';
import { SECOND_MS } from '@waypost/domain/time';
import type { Logger } from 'winston';
import { z } from 'zod';
import type { Environment } from '../config';
import type { Database } from '../database/database';
import { listDeviceTokens, upsertPushToken } from '../modules/push/push.queries';
import type { PushSender, PushToken } from './push-sender';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const GORUSH_PLATFORM_IDS = { ios: 1, android: 2 };

/** Gorush answers 200 even when delivery fails. In its synchronous mode, `logs` lists the failures. */
const gatewayResponseSchema = z.object({
  logs: z.array(z.object({ platform: z.string(), error: z.string() }).partial()).nullish(),
});

interface GatewayOptions {
  url: string;
  iosBundleId: string;
  requestTimeoutMs: number;
}

/** Sends through a Gorush gateway, which holds the APNs and FCM credentials. */
export class HttpPushSender implements PushSender {
  constructor(
    private readonly gateway: GatewayOptions,
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  register(token: PushToken): Promise<void> {
    return upsertPushToken(this.database, token);
  }

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const deviceTokens = await listDeviceTokens(this.database, userId);
    if (deviceTokens.length === 0) return;

    const notifications = deviceTokens.map((deviceToken) => ({
      ...this.buildAddressFields(deviceToken),
      title,
      message: body,
      priority: 'high',
      // expo-notifications reads the payload from the `body` key on both platforms.
      data: { body: data },
    }));
    const { logs } = await this.postNotifications(notifications);
    for (const failure of logs ?? []) this.logger.warn('Push delivery failed', { userId, ...failure });
  }

  private buildAddressFields({ token, platform }: DeviceToken): object {
    const fields = { tokens: [token], platform: GORUSH_PLATFORM_IDS[platform] };
    // `topic` is the bundle id on iOS, but would make the push a broadcast on Android.
    if (platform === 'ios') return { ...fields, topic: this.gateway.iosBundleId, sound: 'default' };
    return { ...fields, android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID } } };
  }

  private async postNotifications(notifications: object[]): Promise<z.infer<typeof gatewayResponseSchema>> {
    const response = await fetch(`${this.gateway.url.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(this.gateway.requestTimeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`Push gateway must answer with a 2xx status, received ${response.status}`);
    }
    return gatewayResponseSchema.parse(await response.json());
  }
}

export function createPushSender(
  environment: Pick<Environment, 'PUSH_GATEWAY_URL' | 'IOS_BUNDLE_ID'>,
  database: Database,
  logger: Logger,
): PushSender {
  const { PUSH_GATEWAY_URL: url, IOS_BUNDLE_ID: iosBundleId } = environment;
  if (url) {
    return new HttpPushSender({ url, iosBundleId, requestTimeoutMs: REQUEST_TIMEOUT_MS }, database, logger);
  }

  logger.warn('Push notifications are off because PUSH_GATEWAY_URL is not set');
  // Tokens are still stored, so that phones receive pushes as soon as a gateway is configured.
  return { register: (token) => upsertPushToken(database, token), send: () => Promise.resolve() };
}
