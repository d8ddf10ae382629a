import { expect, test } from '../support/fixtures';
import { createSpots, getSavedSpots, getSpotRow } from '../support/spots';

const SPOTS = ['Bank', 'Reef', 'Wreck'].map((name, index) => ({
  name,
  position: { lat: -36.78 + index * 0.01, lon: 174.81 },
}));

test('a set is made from a selection, edited, shown on the chart and deleted', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.simulate({ hasSignal: false });
  await createSpots(phone, SPOTS);
  await phone.openTab('Spots');
  await phone.pressButton('Select spots');
  await getSpotRow(phone, 'Bank').click();
  await phone.pressButton('Add to set');
  await phone.pressButton('New set');
  await phone.fillField('Set name', 'Winter');
  await phone.pressButton('Save');
  await phone.pressButton('View');

  await phone.pressButton('Add or remove spots');
  for (const { name } of SPOTS) await getSpotRow(phone, name).click();
  await phone.pressButton('Done');
  await expect(getSpotRow(phone, 'Bank')).toBeHidden();
  await expect(getSpotRow(phone, 'Wreck')).toBeVisible();

  await phone.pressButton('Rename set');
  await phone.fillField('Set name', 'Summer');
  await phone.pressButton('Save');
  await phone.pressButton('Show on chart');
  await expect(phone.page.getByRole('status').filter({ hasText: 'Summer' })).toContainText(
    '2 spots circled',
  );

  await phone.openTab('Spots');
  await phone.pressButton('Sets');
  await phone.pressButton(/^Summer/);
  await phone.pressButton('Delete set');
  await phone.pressButton('Delete');
  await expect(phone.page.getByText('No sets yet')).toBeVisible();
  expect(await getSavedSpots(phone)).toHaveLength(SPOTS.length);
});

test('a rename form outlives the deletion of its set, and saving restores the set', async ({
  phone,
}) => {
  await phone.signIn();
  const setId = await phone.page.evaluate(() =>
    window.phone.root.accountStores.sets.createSet('Winter', []),
  );
  await phone.openTab('Spots');
  await phone.pressButton('Sets');
  await phone.pressButton(/^Winter/);
  await phone.pressButton('Rename set');
  await phone.fillField('Set name', 'Summer');

  await phone.page.evaluate(
    (id) => window.phone.root.accountStores.sets.collection.delete(id),
    setId,
  );
  await expect(phone.page.getByText(/deleted on another device/)).toBeVisible();
  await phone.pressButton('Save');

  await expect(phone.page.getByRole('heading', { name: 'Summer' })).toBeVisible();
});
