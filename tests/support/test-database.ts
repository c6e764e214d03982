import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '@waypost/dev-server/databases';

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const url = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `waypost_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
