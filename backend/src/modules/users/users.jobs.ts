import type { Job } from '../../jobs/job';
import { buildInvitationMail, type Invitation } from './invitation-mail';

export const sendInvitationJob: Job<Invitation> = {
  name: 'send-invitation',
  run: ({ mailer }, invitation) => mailer.sendMail(buildInvitationMail(invitation)),
};
