import type { PushData } from '@waypost/domain/push';

export interface PushToken {
  userId: string;
  sessionId: string;
  token: string;
  platform: 'ios' | 'android';
}

export interface PushSender {
  register(token: PushToken): Promise<void>;
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}
