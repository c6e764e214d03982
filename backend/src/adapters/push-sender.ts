import type { DeviceToken, PushData } from '@waypost/domain/push';

export interface PushToken extends DeviceToken {
  userId: string;
  sessionId: string;
}

export interface PushSender {
  /** Binds the token to its session, until that session ends or another one registers the token. */
  register(token: PushToken): Promise<void>;
  /** Sends to every phone of the user. A rejection makes the caller retry. */
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}
