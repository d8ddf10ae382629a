import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { getDrawnFeatures } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { createSpots, getSpotRow, openSpot } from '../support/spots';

test('check 12: a deleted spot leaves the chart and the list, and the server after sync', async ({
  phone,
  site,
}) => {
  const user = await phone.signIn();
  const readServerSpots = () => readStoredFieldsById(site.backend.context, user.id, 'spot');
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  const [id] = await createSpots(phone, [{ name: 'Reef edge', position: DEFAULT_BOAT_POSITION }]);
  await expect.poll(() => getDrawnFeatures(phone.page, 'spot-pins')).toHaveLength(1);
  await expect.poll(readServerSpots).toMatchObject({ [id]: { name: 'Reef edge' } });
  await phone.simulate({ hasSignal: false });

  await openSpot(phone, 'Reef edge');
  await phone.pressButton('Edit');
  await phone.pressButton('Delete spot');
  await phone.pressButton('Delete');

  await expect.poll(() => getDrawnFeatures(phone.page, 'selected-spot-pin')).toEqual([]);
  await expect.poll(() => getDrawnFeatures(phone.page, 'spot-pins')).toEqual([]);
  await phone.openTab('Spots');
  await expect(getSpotRow(phone, 'Reef edge')).toHaveCount(0);
  expect(await readServerSpots()).toMatchObject({ [id]: { name: 'Reef edge' } });

  await phone.simulate({ hasSignal: true });

  await expect.poll(readServerSpots).toEqual({ [id]: null });
});
