import type { Role } from '@waypost/domain/user';
import escapeHtml from 'escape-html';
import type { MailMessage } from '../../adapters/mailer';

export interface Invitation {
  email: string;
  displayName: string;
  role: Role;
  companyName: string;
  inviterName: string;
  inviterEmail: string;
}

interface MailContent {
  heading: string;
  paragraphs: string[];
  steps: string[];
  footer: string;
}

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  employee: 'You will get your tasks on your phone, check in at each site and chat with your dispatcher.',
  dispatcher:
    'As a dispatcher you will plan and assign tasks, follow them on the map and chat with the team.',
};

function buildContent(invitation: Invitation): MailContent {
  const { email, displayName, role, companyName, inviterName, inviterEmail } = invitation;
  return {
    heading: `Join ${companyName} on Waypost`,
    paragraphs: [
      `Hello ${displayName},`,
      `${inviterName} has invited you to join ${companyName} on Waypost. ${ROLE_DESCRIPTIONS[role]}`,
    ],
    steps: [
      'Install the Waypost app on your phone and open it.',
      `Enter your work e-mail: ${email}`,
      'Type the code that we then send you. You need no password.',
    ],
    footer: `Questions? Ask ${inviterName} at ${inviterEmail}. If you did not expect this invitation, you can ignore it.`,
  };
}

function renderText({ paragraphs, steps, footer }: MailContent): string {
  const numberedSteps = steps.map((step, index) => `${index + 1}. ${step}`);
  return [...paragraphs, numberedSteps.join('\n'), footer].join('\n\n');
}

/** Styles are inline, because many mail clients drop style sheets. */
function renderHtml({ heading, paragraphs, steps, footer }: MailContent): string {
  return `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px 12px;background:#f1f5f9;color:#0f172a;font:16px/1.5 Inter,Helvetica,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto;border-radius:18px;overflow:hidden;background:#ffffff">
      <h1 style="margin:0;padding:28px;background:#0e7490;color:#ffffff;font-size:22px">${escapeHtml(heading)}</h1>
      <div style="padding:12px 28px">
        ${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('')}
        <ol style="padding:12px 16px 12px 40px;border-radius:14px;background:#ecfeff">
          ${steps.map((step) => `<li style="margin:6px 0">${escapeHtml(step)}</li>`).join('')}
        </ol>
        <p style="color:#475569;font-size:13px">${escapeHtml(footer)}</p>
      </div>
    </div>
  </body>
</html>`;
}

export function buildInvitationMail(invitation: Invitation): MailMessage {
  const content = buildContent(invitation);
  return {
    to: invitation.email,
    subject: content.heading,
    text: renderText(content),
    html: renderHtml(content),
  };
}
