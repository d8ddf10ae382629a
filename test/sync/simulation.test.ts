import { listChangedFields } from '@fishing-chart/core/sync/recordState';
import { DAY_MS } from '@fishing-chart/core/time/durations';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { startTestServer, type TestServer } from '@fishing-chart/server/test-support/testServer';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';
import { getLifecycleRank, readSpotState, Simulation } from './Simulation';

const SEED_COUNT = Number(process.env.SYNC_SEEDS ?? 15);
const STEP_COUNT = 60;
const CLOCK_SKEWS_MS = [0, DAY_MS, -DAY_MS];

const ACTION_WEIGHTS = {
  createSpot: 1,
  editSpot: 10,
  editOnTwoDevices: 3,
  deleteSpot: 1,
  restoreVersion: 2,
  resolveConflict: 2,
  syncRecords: 8,
  dropRequest: 2,
  loseReply: 3,
  delayPush: 1,
  deliverDelayedPush: 2,
  editDuringRequest: 2,
  raceOtherDevice: 2,
  crashProcess: 3,
  backUpServer: 1,
  restoreServer: 1,
};

const stepArbitrary = fc.noBias(
  fc.record({
    action: fc.constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action)),
    ),
    clientIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
    choice: fc.nat(2 ** 20),
    elapsedMs: fc.constantFrom(100, 400, 3000, 10_000),
    newClockSkewMs: fc.oneof(
      { weight: 9, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.constantFrom(...CLOCK_SKEWS_MS) },
    ),
  }),
);

let server: TestServer;
let nowMs = Date.UTC(2027, 0, 8);

beforeAll(async () => {
  server = await startTestServer({ now: () => nowMs, logStream: { write: () => {} } });
});
afterAll(() => server.stop());

async function expectConvergence(clients: SyncClient[], userId: string) {
  const stored = await readStoredFieldsById(server.context, userId, 'spot');
  const expectedSpots = Object.fromEntries(Object.entries(stored).filter(([, fields]) => fields));
  for (const client of clients) {
    expect(await client.readSpotsById()).toEqual(expectedSpots);
    expect((await client.getSummary()).unsyncedCount).toBe(0);
  }
}

/** Each value is in the record, or in the history of the device that saved it. */
async function expectNoLostValue({ writes }: Simulation) {
  for (const { client, after } of writes.filter(({ after }) => after.fields)) {
    const versions = (await client.listVersions()).filter(({ id }) => id === after.id);
    const current = await client.spots.get(after.id);
    for (const [name, value] of Object.entries(after.fields)) {
      const restorable = versions.filter(
        ({ reason, replacedNames }) => reason === 'deleted' || replacedNames.includes(name),
      );
      expect([current?.[name], ...restorable.map(({ fields }) => fields[name])]).toContainEqual(
        value,
      );
    }
  }
}

/** The furthest delete or restore wins, and within it each field's latest edit in true time. */
async function expectLatestWritesToWin({ writes }: Simulation, client: SyncClient) {
  for (const id of new Set(writes.map(({ after }) => after.id))) {
    const state = await readSpotState(client, id);
    const recordWrites = writes.filter(({ after }) => after.id === id);
    const expectedRank = Math.max(...recordWrites.map(({ after }) => getLifecycleRank(after)));
    expect(getLifecycleRank(state)).toBe(expectedRank);

    for (const [name, value] of Object.entries(state.fields ?? {})) {
      const edits = recordWrites.filter(
        ({ before, after }) =>
          getLifecycleRank(after) === expectedRank &&
          before?.fields &&
          listChangedFields(before.fields, after.fields).includes(name),
      );
      const latestEdits = edits.filter(({ timeMs }) => timeMs === edits.at(-1).timeMs);
      if (edits.length > 0)
        expect(latestEdits.map(({ after }) => after.fields[name])).toContainEqual(value);
    }
  }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge and lose nothing (seed %i)',
  async (seed) => {
    const userId = (await server.createUser()).user.id;
    const clients = await Promise.all(CLOCK_SKEWS_MS.map(() => SyncClient.signIn(server, userId)));
    onTestFinished(() => Promise.all(clients.map((client) => client.close())));
    clients.forEach((client, index) => (client.clockSkewMs = CLOCK_SKEWS_MS[index]));
    const simulation = new Simulation(server, userId, clients);
    await simulation.createSpot(clients[0]);
    await clients[0].syncRecords();
    // A clock that changes twice between syncs hides the true order of edits.
    const hasClockChanges = seed % 3 === 0;

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })) {
      const client = clients[step.clientIndex];
      nowMs += step.elapsedMs;
      if (hasClockChanges) client.clockSkewMs = step.newClockSkewMs ?? client.clockSkewMs;
      await simulation[step.action](client, step.choice);
    }
    // With no edit to follow it, only the resend can repair this restore.
    if (seed % 2 === 0) await simulation.restoreServer();
    await syncClients(...clients);

    await expectConvergence(clients, userId);
    await expectNoLostValue(simulation);
    if (!hasClockChanges) await expectLatestWritesToWin(simulation, clients[0]);
  },
);
