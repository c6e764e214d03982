import type { Job } from '../../jobs/job';

interface Invitation {
  email: string;
  displayName: string;
  companyName: string;
  inviterName: string;
}

export const sendInvitationJob: Job<Invitation> = {
  name: 'send-invitation',
  run: ({ mailer }, { email, displayName, companyName, inviterName }) =>
    mailer.sendMail({
      to: email,
      subject: `Join ${companyName} on Waypost`,
      text: [
        `Hello ${displayName},`,
        `${inviterName} has invited you to join ${companyName} on Waypost.`,
        `Open the Waypost app on your phone and sign in with ${email}. We will e-mail you a code, so you need no password.`,
      ].join('\n\n'),
    }),
};
