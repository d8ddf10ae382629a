import { UnreachableError } from '@fishing-chart/app/data/apiErrors';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import type { TestServer } from '@fishing-chart/server/test-support/testServer';
import { sql } from 'kysely';
import { CrashError, losePushReply, type SyncClient } from '../support/SyncClient';

const SYNC_TABLES = ['sync_counters', 'sync_commits', 'records'];

/** Every saved value is unique, so it can be traced. */
const VALUE_FACTORIES = {
  name: (serial) => `Name ${serial}`,
  note: (serial) => `Note ${serial}`,
  position: (serial) => ({ lat: -36 - serial / 1000, lon: 174 + serial / 1000 }),
};

const pickItem = (items, choice: number) => items[choice % items.length];

export const getLifecycleRank = ({ generation, fields }) => generation * 2 + (fields ? 0 : 1);

export async function readSpotState(client: SyncClient, id: string) {
  const { database, storages } = client.records;
  return (await storages.get('spot').readStates(database, [id])).get(id);
}

/** One account's devices. Each public async method is an action; `choice` is its random input. */
export class Simulation {
  /** Every committed local write, in true time order. */
  readonly writes = [];

  private serial = 0;
  private backup = null;
  private readonly delayedRequests = [];

  constructor(
    private readonly server: TestServer,
    private readonly userId: string,
    private readonly clients: SyncClient[],
  ) {}

  async createSpot(client: SyncClient) {
    const id = `00000000-0000-4000-8000-${String(++this.serial).padStart(12, '0')}`;
    const fields = createSpotFields({ name: `Name ${this.serial}` });
    await this.logWrites(client, () => client.spots.createIfAbsent(id, fields));
  }

  async editSpot(client: SyncClient, choice: number) {
    const spot = pickItem(await client.spots.select('ORDER BY id'), choice >> 4);
    const [name, createValue] = pickItem(Object.entries(VALUE_FACTORIES), choice);
    const changes = { [name]: createValue(++this.serial) };
    if (spot) await this.logWrites(client, () => client.spots.update(spot.id, changes));
  }

  async editOnTwoDevices(client: SyncClient, choice: number) {
    await this.editSpot(client, choice);
    await this.editSpot(this.pickOtherClient(client, choice), choice);
  }

  async deleteSpot(client: SyncClient, choice: number) {
    const spot = pickItem(await client.spots.select('ORDER BY id'), choice);
    if (spot) await this.logWrites(client, () => client.spots.delete(spot.id));
  }

  async restoreVersion(client: SyncClient, choice: number) {
    const version = pickItem(await client.listVersions(), choice);
    if (version) await this.logWrites(client, () => client.history.restoreVersion(version));
  }

  async resolveConflict(client: SyncClient, choice: number) {
    const [conflict] = (await client.getSummary()).conflicts;
    if (!conflict) return;
    const value = pickItem([conflict.localValue, conflict.remoteValue], choice);
    await this.logWrites(client, () => client.status.resolveConflict(conflict, value));
  }

  async syncRecords(client: SyncClient) {
    await client.syncRecords();
  }

  async dropRequest(client: SyncClient, choice: number) {
    let remainingCount = choice % 3;
    await this.syncWithFault(client, async (sendRequest) => {
      if (remainingCount-- > 0) return sendRequest();
      throw new TypeError('Network request failed');
    });
  }

  async loseReply(client: SyncClient) {
    await this.syncWithFault(client, losePushReply);
  }

  /** The push times out on the device, and reaches the server in `deliverDelayedPush`. */
  async delayPush(client: SyncClient) {
    await this.syncWithFault(client, async (sendRequest, method) => {
      if (method !== 'POST') return sendRequest();
      this.delayedRequests.push(sendRequest);
      throw new TypeError('Network request failed');
    });
  }

  async deliverDelayedPush() {
    await (await this.delayedRequests.pop()?.())?.arrayBuffer();
  }

  async editDuringRequest(client: SyncClient, choice: number) {
    let remainingCount = (choice >> 8) % 2;
    await client.syncRecords(async (sendRequest) => {
      const response = await sendRequest();
      if (remainingCount-- === 0) await this.editSpot(client, choice);
      return response;
    });
  }

  async raceOtherDevice(client: SyncClient, choice: number) {
    await client.syncRecords(async (sendRequest, method) => {
      if (method === 'POST') await this.pickOtherClient(client, choice).syncRecords();
      return sendRequest();
    });
  }

  async crashProcess(client: SyncClient, choice: number) {
    client.statementsUntilCrash = (choice >> 8) % 45;
    try {
      await this.editSpot(client, choice);
      await client.syncRecords();
    } catch (error) {
      if (!(error instanceof CrashError)) throw error;
    }
    await client.restart();
  }

  async backUpServer() {
    const { database } = this.server.context;
    this.backup = await Promise.all(
      SYNC_TABLES.map((table) =>
        database.selectFrom(table).selectAll().where('user_id', '=', this.userId).execute(),
      ),
    );
  }

  async restoreServer() {
    const { database } = this.server.context;
    for (const [index, table] of SYNC_TABLES.entries()) {
      await sql`DELETE FROM ${sql.table(table)} WHERE user_id = ${this.userId}`.execute(database);
      const rows = this.backup?.[index] ?? [];
      if (rows.length > 0) await database.insertInto(table).values(rows).execute();
    }
  }

  private pickOtherClient(client: SyncClient, choice: number): SyncClient {
    return pickItem(
      this.clients.filter((other) => other !== client),
      choice,
    );
  }

  private async syncWithFault(client: SyncClient, interceptor) {
    await client.syncRecords(interceptor).catch((error) => {
      if (!(error instanceof UnreachableError)) throw error;
    });
  }

  private async logWrites(client: SyncClient, write: () => Promise<unknown>) {
    const timeMs = this.server.context.now();
    const stopWatching = client.records.watchCommits(({ changeSets }) => {
      for (const { changes } of changeSets) {
        this.writes.push(...changes.map((change) => ({ ...change, client, timeMs })));
      }
    });
    await write().finally(stopWatching);
  }
}
