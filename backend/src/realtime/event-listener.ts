import { SECOND_MS } from '@waypost/domain/time';
import pg from 'pg';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { logError } from '../logger';
import { SERVER_EVENT_CHANNEL, type ServerEvent } from './server-events';

/** Identifies the connection in pg_stat_activity. */
export const LISTENER_APPLICATION_NAME = 'waypost-listener';

const RECONNECT_DELAY_MS = SECOND_MS;
const HEALTH_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const QUERY_TIMEOUT_MS = 15 * SECOND_MS;

interface EventHandlers {
  /** Called for one event at a time, in commit order. `database` never waits for the pool. */
  onEvent(event: ServerEvent, database: Database): Promise<void>;
  /** Called when listening has resumed. The events published in the meantime are lost. */
  onReconnect(): void;
}

/** Keeps a dedicated PostgreSQL connection listening to the events of every backend process. */
export class ServerEventListener {
  private client: pg.Client | null = null;
  private lastOperation = Promise.resolve();
  private healthCheckTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly context: Pick<ServerContext, 'pool' | 'logger'>,
    private readonly handlers: EventHandlers,
  ) {}

  async start(): Promise<void> {
    await this.connectClient(this.createClient());
    // A half-open connection reports no error until it is used.
    this.healthCheckTimer = setInterval(() => {
      const { client } = this;
      if (client) this.enqueueOperation(client, () => client.query('SELECT 1'));
    }, HEALTH_CHECK_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.healthCheckTimer);
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private createClient(): pg.Client {
    const client = new pg.Client({
      ...this.context.pool.options,
      application_name: LISTENER_APPLICATION_NAME,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) =>
      this.enqueueOperation(client, () => this.handlers.onEvent(JSON.parse(payload) as ServerEvent, client)),
    );
    this.client = client;
    return client;
  }

  private async connectClient(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`LISTEN ${SERVER_EVENT_CHANNEL}`);
  }

  /** A failed operation may have lost an event, so it is handled like a lost connection. */
  private enqueueOperation(client: pg.Client, operation: () => Promise<unknown>): void {
    this.lastOperation = this.lastOperation
      .then(async () => {
        if (client === this.client) await operation();
      })
      .catch((error: unknown) => this.replaceClient(client, error));
  }

  private replaceClient(failedClient: pg.Client, error: unknown): void {
    if (this.isStopped || failedClient !== this.client) return;
    logError(this.context.logger, 'LISTEN connection failed', error);
    this.client = null;
    void failedClient.end();

    this.reconnectTimer = setTimeout(() => {
      const client = this.createClient();
      this.enqueueOperation(client, async () => {
        await this.connectClient(client);
        this.handlers.onReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }
}
