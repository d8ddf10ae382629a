// Every registered route needs a rule in a file under ./rules.
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { findTablesContaining } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const ruleFiles = import.meta.glob('./rules/*.ts', { eager: true, import: 'default' });
const rules = Object.assign({}, ...Object.values(ruleFiles));

// The chart routes are registered only when there is a packs directory.
const server = await startTestServer({ packsDirectory: import.meta.dirname });
afterAll(() => server.stop());

const routes = server.server.routeSummaries.map((route) => ({
  ...route,
  key: `${route.method.replace('HEAD', 'GET')} ${route.url}`,
}));

function listKeys(someRoutes) {
  return [...new Set(someRoutes.map(({ key }) => key))].sort();
}

test('every registered route has an access rule', () => {
  expect(Object.keys(rules).sort()).toEqual(listKeys(routes));
});

test('a route is public only if its rule gives a reason', () => {
  const routesWithReason = routes.filter(({ key }) => rules[key]?.publicReason);
  expect(listKeys(routes.filter(({ isPublic }) => isPublic))).toEqual(listKeys(routesWithReason));
});

describe.each(routes.filter(({ isPublic }) => !isPublic))('$method $url', ({ method, url }) => {
  const path = url.replace(/:\w+/g, randomUUID());

  test('refuses a request with no token', async () => {
    expect((await server.sendRequest(method, path)).status).toBe(401);
  });

  test("refuses a deleted account's token", async () => {
    const session = await server.createUser();
    await server.context.accountDeletion.deleteAccount(session.user.id);
    expect((await server.sendRequest(method, path, { session })).status).toBe(401);
  });
});

describe.each(Object.keys(rules).filter((key) => rules[key].checkIsolation))('%s', (key) => {
  async function runIsolationCheck() {
    const [owner, stranger] = [await server.createUser(), await server.createUser()];
    await rules[key].checkIsolation({ server, owner, stranger });
    return owner;
  }

  test("gives a stranger nothing of the owner's", async () => {
    expect.hasAssertions();
    await runIsolationCheck();
  });

  test("leaves the owner's id in no table once the account is deleted", async () => {
    const owner = await runIsolationCheck();
    await server.sendRequest('DELETE', '/auth/user', { session: owner });
    expect(await findTablesContaining(server, owner.user.id)).toEqual([]);
  });
});
