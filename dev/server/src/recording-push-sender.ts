import type { PushSender, PushToken } from '@waypost/backend/adapters/push-sender';
import type { PushData } from '@waypost/domain/push';

interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class RecordingPushSender implements PushSender {
  readonly tokens: PushToken[] = [];
  readonly pushes: RecordedPush[] = [];

  register(token: PushToken): Promise<void> {
    this.tokens.push(token);
    return Promise.resolve();
  }

  send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.pushes.push({ userId, title, body, data });
    return Promise.resolve();
  }
}
