import type { ServerContext, UserContext } from '@waypost/backend/context';
import type { Database } from '@waypost/backend/database/database';
import { insertCompany, updateSubscription } from '@waypost/backend/modules/companies/companies.queries';
import { insertUser, listTeamMembers } from '@waypost/backend/modules/users/users.queries';
import type { Company } from '@waypost/domain/company';
import type { Role, User } from '@waypost/domain/user';
import type { TestLogin } from '../panel-state';

export const DEMO_COMPANY_NAME = 'Capital Mechanical';

interface SeedCompany {
  name: string;
  subscriptionActive: boolean;
  users: (TestLogin & { displayName: string; role: Role; isAdmin?: boolean })[];
}

export const SEED_COMPANIES: SeedCompany[] = [
  {
    name: DEMO_COMPANY_NAME,
    subscriptionActive: true,
    users: [
      {
        email: 'alex@example.com',
        displayName: 'Alex Kim',
        role: 'dispatcher',
        isAdmin: true,
        description: 'Admin',
      },
      { email: 'sam@example.com', displayName: 'Sam Rivera', role: 'dispatcher', description: 'Dispatcher' },
      { email: 'maya@example.com', displayName: 'Maya Okafor', role: 'employee', description: 'Employee' },
      { email: 'diego@example.com', displayName: 'Diego Ramos', role: 'employee', description: 'Employee' },
      { email: 'priya@example.com', displayName: 'Priya Nair', role: 'employee', description: 'Employee' },
      { email: 'jonas@example.com', displayName: 'Jonas Lind', role: 'employee', description: 'Employee' },
      { email: 'tess@example.com', displayName: 'Tess Brandt', role: 'employee', description: 'Employee' },
    ],
  },
  {
    name: 'Potomac Couriers',
    subscriptionActive: true,
    users: [
      {
        email: 'nina@example.com',
        displayName: 'Nina Torres',
        role: 'dispatcher',
        isAdmin: true,
        description: 'New, empty company',
      },
    ],
  },
  {
    name: 'Harbor Deliveries',
    subscriptionActive: false,
    users: [
      {
        email: 'omar@example.com',
        displayName: 'Omar Haddad',
        role: 'dispatcher',
        isAdmin: true,
        description: 'No subscription',
      },
    ],
  },
];

export const TEST_LOGINS: TestLogin[] = SEED_COMPANIES.flatMap((company) => company.users);

export type SeedUserName = 'alex' | 'sam' | 'maya' | 'diego' | 'priya' | 'jonas' | 'tess';

export interface DemoTeam {
  company: Company;
  users: Record<SeedUserName, User>;
}

/** Lets the seed call a service as `userName` would have at the time `now`. */
export function buildUserContext(
  context: ServerContext,
  team: DemoTeam,
  userName: SeedUserName,
  now: string,
): UserContext {
  return { ...context, company: team.company, user: team.users[userName], now };
}

export async function seedAccounts(database: Database): Promise<void> {
  for (const { name, subscriptionActive, users } of SEED_COMPANIES) {
    const company = await insertCompany(database, { name, timezone: 'America/New_York' });
    await updateSubscription(database, company.id, subscriptionActive);
    for (const user of users)
      await insertUser({ database, company }, { isAdmin: false, active: true, ...user });
  }
}

export async function loadDemoTeam(database: Database, company: Company): Promise<DemoTeam> {
  const members = await listTeamMembers({ database, company });
  const entries = members.map((member) => [member.email.replace('@example.com', ''), member]);
  return { company, users: Object.fromEntries(entries) as DemoTeam['users'] };
}
