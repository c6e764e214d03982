import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@waypost/backend/context';
import { markThreadRead, sendMessage } from '@waypost/backend/modules/chat/chat.service';
import { addMilliseconds, MINUTE_MS } from '@waypost/domain/time';
import { buildUserContext, type DemoTeam, type SeedUserName } from './seed-accounts';

const DAY_MINUTES = 24 * 60;

interface SeedThread {
  employee: SeedUserName;
  /** Whether the employee has read the end of the thread. A reply implies reading what precedes it. */
  isRead: boolean;
  messages: [minutesAgo: number, sender: SeedUserName, text: string][];
}

const SEED_THREADS: SeedThread[] = [
  {
    employee: 'maya',
    isRead: false,
    messages: [
      [DAY_MINUTES + 12, 'sam', 'The fan motor you ordered is in. It is on the shelf by the side door.'],
      [DAY_MINUTES + 5, 'maya', 'Great, I will load it tonight.'],
      [12, 'alex', 'The clinic has no heating. Can you go after the cooler?'],
      [10, 'maya', 'Yes, I should be done here in about an hour.'],
      [8, 'alex', 'Thanks. It is on your list now.'],
      [7, 'alex', 'Park in the staff lot and ask for Dr. Patel.'],
    ],
  },
  {
    employee: 'diego',
    isRead: false,
    messages: [
      [48, 'sam', 'Roof access is through the freight elevator. The front desk has the key.'],
      [31, 'diego', 'No parking on this block, so I checked in from the garage.'],
      [3, 'diego', 'The belt is worn too. OK to replace it while I am up here?'],
    ],
  },
  {
    employee: 'priya',
    isRead: false,
    messages: [
      [95, 'priya', 'Thermostat is installed and the tenant knows how to set it.'],
      [92, 'alex', 'Perfect, thank you.'],
      [16, 'priya', 'Heading into the basement. I may have no signal for a while.'],
    ],
  },
  {
    employee: 'jonas',
    isRead: true,
    messages: [
      [DAY_MINUTES + 40, 'jonas', 'My gas detector is away for calibration until next week.'],
      [DAY_MINUTES + 34, 'sam', 'Noted. Decline any gas jobs and we will move them.'],
    ],
  },
];

async function seedThread(context: ServerContext, team: DemoTeam, thread: SeedThread): Promise<void> {
  const threadId = team.users[thread.employee].id;
  const now = context.clock.getNow().toISOString();

  for (const [index, [minutesAgo, sender, text]] of thread.messages.entries()) {
    const senderContext = buildUserContext(
      context,
      team,
      sender,
      addMilliseconds(now, -minutesAgo * MINUTE_MS),
    );
    await markThreadRead(senderContext, { threadId, sequenceNumber: index });
    await sendMessage(senderContext, { clientId: randomUUID(), threadId, text });
  }
  if (thread.isRead) {
    const employeeContext = buildUserContext(context, team, thread.employee, now);
    await markThreadRead(employeeContext, { threadId, sequenceNumber: thread.messages.length });
  }
}

export async function seedChats(context: ServerContext, team: DemoTeam): Promise<void> {
  for (const thread of SEED_THREADS) await seedThread(context, team, thread);
}
