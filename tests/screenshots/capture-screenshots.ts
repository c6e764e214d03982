import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals: fileFilters } = parseArgs({
  allowPositionals: true,
  options: {
    'output-directory': { type: 'string', default: 'screenshots' },
    variants: { type: 'string', default: '' },
  },
});

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'tests/screenshots/playwright.config.ts', ...fileFilters],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(values['output-directory']),
      SCREENSHOT_VARIANTS: values.variants,
    },
  },
);
process.exitCode = status ?? 1;
