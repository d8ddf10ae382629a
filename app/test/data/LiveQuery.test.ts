import { expect, test, vi } from 'vitest';
import { LiveQuery } from '../../src/data/LiveQuery';

test('a slow earlier run does not replace a later result', async () => {
  const resolvers = [];
  const query = new LiveQuery(() => new Promise((resolve) => resolvers.push(resolve)), {
    reportError: expect.unreachable,
  });
  const runs = [query.run(), query.run()];

  resolvers[1]('later');
  resolvers[0]('earlier');
  await Promise.all(runs);

  expect(query.result).toBe('later');
});

test('a rejection is reported and sets hasFailed', async () => {
  const error = new Error('SQLITE_IOERR');
  const reportError = vi.fn();
  const query = new LiveQuery(() => Promise.reject(error), { reportError });

  await query.run();

  expect(query.hasFailed).toBe(true);
  expect(reportError).toHaveBeenCalledWith(error);
});
