import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend}/src/**/*.test.ts', 'tests/{api,build,sync}/**/*.test.ts'],
    // Each worker opens a connection pool; 4 workers stay below PostgreSQL's default max_connections.
    maxWorkers: 4,
    // redux-persist logs each storage failure that a test injects.
    silent: 'passed-only',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
