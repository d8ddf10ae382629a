import { CAN_RUN_HERMES, runOnHermes } from '@fishing-chart/dev/hermes/runOnHermes';
import { expect, it } from 'vitest';
import summarizeRoute from './hermesEntry';

it.skipIf(!CAN_RUN_HERMES)('finds the same route on Hermes as in Node', async () => {
  const output = await runOnHermes(new URL('./hermesEntry.ts', import.meta.url), 'Māngere');
  expect(output).toEqual(summarizeRoute('Māngere'));
});
