import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { extractSignInCode } from '@waypost/dev-server/in-memory-mailer';
import { createApiClient, requireSuccess } from './api-client';
import { startSmtpServer } from './smtp-server';
import { createUniqueEmail } from './test-company';
import { createTestDatabase } from './test-database';

const ROOT_DIRECTORY = new URL('../..', import.meta.url);

/** Runs a script of the root package.json until it exits. */
export async function runNpmScript(scriptName: string, scriptArguments: string[], variables: object) {
  const child = spawn('npm', ['run', '--silent', scriptName, '--', ...scriptArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...variables },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Runs the command of `npm start` without npm in between, so that `pid` and signals reach the server. */
async function startServerProcess(variables: object) {
  const { scripts } = JSON.parse(await readFile(new URL('package.json', ROOT_DIRECTORY), 'utf8'));
  const child = spawn(scripts.start, {
    shell: true,
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...variables },
  });
  const exit = once(child, 'close').then(([exitCode]) => exitCode);
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server is listening')) resolve(JSON.parse(line).port);
    });
    exit.then((exitCode) => reject(new Error(`Server exited with code ${exitCode}: ${logLines.join('\n')}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    port,
    pid: child.pid,
    logLines,
    /** A client without a token. */
    api: createApiClient(url),
    /** Resolves with the exit code, which is null when `signal` killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

/** What production processes share: a temporary database, a media directory and a local SMTP server. */
export async function createDeployment() {
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer();
  const variables = {
    DATABASE_URL: database.url,
    PORT: '0',
    AUTH_SECRET: 'test-only-auth-secret',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'waypost@example.com',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'waypost-media-')),
    PUSH_GATEWAY_URL: undefined,
  };
  const servers: ProductionServer[] = [];

  return {
    variables,
    smtpServer,
    /** Starts one more production process. */
    async startServer(variableOverrides = {}) {
      const server = await startServerProcess({ ...variables, ...variableOverrides });
      servers.push(server);
      return server;
    },
    runOperator: (...commandArguments: string[]) => runNpmScript('operator', commandArguments, variables),
    async close() {
      await Promise.all(servers.map((server) => server.stop()));
      await smtpServer.close();
      await database.drop();
      await rm(variables.MEDIA_DIRECTORY, { recursive: true, force: true });
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startServerProcess>>;
type Deployment = Awaited<ReturnType<typeof createDeployment>>;

async function signInByMail({ smtpServer }: Deployment, server: ProductionServer, email: string) {
  await requireSuccess(server.api.post('/auth/code', { email }));
  const message = await smtpServer.readMessage(email, /sign-in code/);
  const { token, user } = await requireSuccess(
    server.api.post('/auth/verify', { email, code: extractSignInCode(message.text) }),
  );
  return { ...user, token, api: createApiClient(server.url, token) };
}

/** Creates a company with the operator command, then invites and signs in its users over HTTP and SMTP. */
export async function createProductionTeam(deployment: Deployment, server: ProductionServer) {
  const { stdout } = await deployment.runOperator(
    'create-company',
    '--name=Capital Mechanical',
    '--timezone=America/New_York',
    `--admin-email=${createUniqueEmail()}`,
    '--admin-name=Alex Kim',
  );
  const { company, admin } = JSON.parse(stdout);
  const dispatcher = await signInByMail(deployment, server, admin.email);

  const email = createUniqueEmail();
  await requireSuccess(
    dispatcher.api.post('/users', { email, displayName: 'Maya Okafor', role: 'employee' }),
  );
  return { company, admin: dispatcher, dispatcher, employee: await signInByMail(deployment, server, email) };
}
