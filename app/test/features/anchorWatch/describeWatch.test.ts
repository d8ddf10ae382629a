import { expect, test } from 'vitest';
import { summarizeWatch } from '../../../src/features/anchorWatch/describeWatch';
import { BoatPhone } from '../../support/BoatPhone';

test.each([
  [[150, 150], '150 m from anchor'],
  [[150, 150, 40], 'Back inside, 40 m from anchor'],
])('after fixes at %j m the alarm reads "%s"', async (distancesM, detail) => {
  const phone = await BoatPhone.start();
  phone.watch.arm();
  await phone.emitFixes(distancesM);
  expect(summarizeWatch(phone.watch.state, [])).toEqual({
    tone: 'danger',
    title: 'Anchor dragging',
    detail,
  });
});
