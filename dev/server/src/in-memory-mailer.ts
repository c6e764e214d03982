import type { Mailer, MailMessage } from '@waypost/backend/adapters/mailer';

export function extractSignInCode(mailText: string): string | undefined {
  return /sign-in code is (\d+)/.exec(mailText)?.[1];
}

export class InMemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
    return Promise.resolve();
  }

  /** The last sign-in code sent to `email`, or to anyone when `email` is omitted. */
  getLastCode(email?: string): string | undefined {
    return this.messages
      .filter((message) => email === undefined || message.to === email)
      .map((message) => extractSignInCode(message.text))
      .findLast((code) => code !== undefined);
  }
}
