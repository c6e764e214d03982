import { createTransport, type Transporter } from 'nodemailer';
import type { Mailer, MailMessage } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    const isLoopback = LOOPBACK_HOST_PATTERN.test(new URL(smtpUrl).hostname);
    this.transporter = createTransport(
      {
        url: smtpUrl,
        requireTLS: !isLoopback,
        ignoreTLS: isLoopback,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transporter.sendMail(message);
  }
}
