import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { HEADLAND_PASSAGE } from '@fishing-chart/dev/practice/practicePositions';
import { expect, test } from '../support/fixtures';
import { countDrawnLegs, getRoute, goToSpot } from '../support/navigate';
import { installRegion } from '../support/packs';
import { createSpots } from '../support/spots';

test('check 4: a 3 m passage round a headland is routed at 2 m and refused at 5 m', async ({
  phone,
}) => {
  const { start, target } = HEADLAND_PASSAGE;
  await installRegion(phone);
  await phone.signIn();
  await createSpots(phone, [{ name: 'Tāmaki hole', position: target }]);
  await phone.simulate({ hasSignal: false });
  await phone.moveBoat(start);

  const panel = await goToSpot(phone, 'Tāmaki hole', '2');
  await expect(panel.getByRole('group', { name: /^Steer \d{3}°T/ })).toBeVisible();
  await expect.poll(() => countDrawnLegs(phone)).toBeGreaterThan(1);
  expect((await getRoute(phone)).distanceM).toBeGreaterThan(2 * getDistanceM(start, target));

  await goToSpot(phone, 'Tāmaki hole', '5');
  await expect(panel).toContainText('No safe passage at 5 m');
  await expect(panel).toContainText('The deepest way through is 3 m.');
  await expect(panel).toContainText('The direct bearing may cross land or rocks.');
  await expect.poll(() => countDrawnLegs(phone)).toBe(0);
});
