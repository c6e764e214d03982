import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';

/** Playwright's global set-up: exports the preview and serves it, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'waypost-preview-'));
  // A development bundle, so that React's warnings reach the console and fail the test.
  await promisify(execFile)('npm', [
    'run',
    'export',
    '--workspace',
    'dev/preview',
    '--',
    '--dev',
    '--output-dir',
    outputDirectory,
  ]);
  const server = express().use(express.static(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
