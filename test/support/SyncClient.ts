import { Database } from '@fishing-chart/app/data/Database';
import type { Collection } from '@fishing-chart/app/data/records/Collection';
import { selectVersions } from '@fishing-chart/app/data/records/history';
import { RecordStore } from '@fishing-chart/app/data/records/RecordStore';
import { SyncEngine } from '@fishing-chart/app/data/sync/SyncEngine';
import { SessionStore } from '@fishing-chart/app/features/account/SessionStore';
import { PreferencesStore } from '@fishing-chart/app/features/preferences/PreferencesStore';
import { SPOT_TABLE } from '@fishing-chart/app/features/spots/spotTable';
import { HistoryStore } from '@fishing-chart/app/features/sync/HistoryStore';
import { SyncStatusStore } from '@fishing-chart/app/features/sync/SyncStatusStore';
import { createMemorySql } from '@fishing-chart/app/test-support/nodeSql';
import { findUser } from '@fishing-chart/server/accounts/users';
import type { TestServer } from '@fishing-chart/server/test-support/testServer';

type SendRequest = () => Promise<Response>;
type Interceptor = (sendRequest: SendRequest, method: string) => Promise<Response>;

const ignoreSubscription = () => () => {};
const forwardRequest: Interceptor = (sendRequest) => sendRequest();

/**
 * The app's real stores on SQLite, against a real server, with no screens. Timers never fire: it
 * syncs only when told to.
 */
export class SyncClient {
  device: ReturnType<SyncClient['createDevice']>;
  api: ReturnType<SessionStore['createApiClient']>;
  records: RecordStore;
  spots: Collection<'spot'>;
  preferences: PreferencesStore;
  engine: SyncEngine;
  status: SyncStatusStore;
  history: HistoryStore;

  /** Device time minus server time. */
  clockSkewMs = 0;
  /** SQL statements that succeed before the process dies. All later ones fail until `restart`. */
  statementsUntilCrash = Infinity;

  private interceptor = forwardRequest;
  private readonly sql = createMemorySql();
  private readonly secrets = new Map<string, string>();

  private constructor(public server: TestServer) {}

  static async signIn(server: TestServer, userId: string) {
    const client = new SyncClient(server);
    const { database, sessions } = server.context;
    const session = await SessionStore.open(client.createDevice());
    await session.startSession(
      await sessions.createSession(await findUser(database, 'id', userId)),
    );
    await client.restart();
    return client;
  }

  /** Only committed data survives. */
  async restart() {
    this.statementsUntilCrash = Infinity;
    const device = this.createDevice();
    const session = await SessionStore.open(device);
    this.records = await RecordStore.open(
      await Database.open(device.sql, 'account.db'),
      device.clock,
    );
    this.spots = await this.records.openCollection(SPOT_TABLE);
    this.preferences = await PreferencesStore.open(this.records);
    this.device = device;
    this.api = session.createApiClient(session.user.id);
    this.engine = new SyncEngine(device, this.records, this.api, session);
    this.status = new SyncStatusStore(this.records, this.engine);
    this.history = new HistoryStore(this.records);
  }

  /** Runs one round, and rejects if it fails. */
  async syncRecords(interceptor = forwardRequest) {
    this.interceptor = interceptor;
    await this.engine.flushRecords().finally(() => (this.interceptor = forwardRequest));
  }

  async getSummary() {
    await this.status.refresh();
    return this.status.summary;
  }

  async readSpotsById() {
    const spots = await this.spots.select();
    return Object.fromEntries(spots.map(({ id, ...fields }) => [id, fields]));
  }

  listVersions() {
    return selectVersions(this.records.database, 'ORDER BY sequence', []);
  }

  close() {
    return this.sql.deleteDatabase('account.db');
  }

  private createDevice() {
    return {
      clock: {
        now: () => this.server.context.now() + this.clockSkewMs,
        setTimeout: ignoreSubscription,
        setInterval: ignoreSubscription,
      },
      crashReporter: { reportError: () => {} },
      lifecycle: { isForeground: () => true, watchForeground: ignoreSubscription },
      keychain: {
        getSecret: async (key) => this.secrets.get(key) ?? null,
        setSecret: async (key, secret) => void this.secrets.set(key, secret),
      },
      network: {
        serverUrl: '',
        fetch: (path, init) =>
          this.interceptor(() => fetch(this.server.url + path, init), init.method),
        watchConnectivity: ignoreSubscription,
      },
      sql: {
        openDatabase: async (fileName) => {
          const connection = await this.sql.openDatabase(fileName);
          const execute = async (sql, params) => {
            if (this.statementsUntilCrash-- <= 0) throw new CrashError();
            return connection.execute(sql, params);
          };
          return { ...connection, execute };
        },
      },
    };
  }
}

export class CrashError extends Error {}

/** Delivers each push to the server and loses its reply. */
export const losePushReply: Interceptor = async (sendRequest, method) => {
  const response = await sendRequest();
  if (method !== 'POST') return response;
  await response.arrayBuffer();
  throw new TypeError('Network request failed');
};

/** Leaves every client with the same records. */
export async function syncClients(...clients: SyncClient[]) {
  for (const client of [...clients, ...clients.slice(0, -1)]) await client.syncRecords();
}
