import { SECOND_MS } from '@fishing-chart/core/time/durations';
import pg from 'pg';
import { EVENT_CHANNEL, type PushEvent } from './events';

const TIMEOUT_MS = 10 * SECOND_MS;

interface EventHandlers {
  onEvent: (event: PushEvent) => void;
  /** Events are lost from now until `ensureListening` next resolves. */
  onDisconnect: () => void;
}

/** The process's one LISTEN connection, opened on demand. */
export class EventListener {
  private connection: { client: pg.Client; listening: Promise<unknown> } | null = null;

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: EventHandlers,
  ) {}

  async ensureListening(): Promise<void> {
    this.connection ??= this.openConnection();
    await this.connection.listening;
  }

  /** Detects a connection that died without closing, which would otherwise just be silent. */
  checkConnection(): void {
    if (!this.connection) return;
    const { client, listening } = this.connection;
    listening.then(() => client.query('SELECT 1')).catch(() => this.dropConnection(client));
  }

  async close(): Promise<void> {
    if (this.connection) await this.dropConnection(this.connection.client);
  }

  private openConnection() {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', () => void this.dropConnection(client));
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onEvent(JSON.parse(payload) as PushEvent);
    });
    const listening = client.connect().then(() => client.query(`LISTEN ${EVENT_CHANNEL}`));
    listening.catch(() => this.dropConnection(client));
    return { client, listening };
  }

  private async dropConnection(client: pg.Client): Promise<void> {
    if (this.connection?.client !== client) return;
    this.connection = null;
    this.handlers.onDisconnect();
    await client.end();
  }
}
