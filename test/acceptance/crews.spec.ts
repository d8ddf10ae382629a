import { expect, test } from '../support/fixtures';
import { openLink } from '../support/sharing';
import { createSpots, getSavedSpots, getSpotRow } from '../support/spots';

const SET_SPOTS = ['Bank', 'Reef', 'Wreck'].map((name, index) => ({
  name,
  position: { lat: -36.78 + index * 0.01, lon: 174.81 },
}));

test('check 8: each member of a crew sees a shared set of 3 spots and can save all 3', async ({
  phone: owner,
  openPhone,
}) => {
  await owner.signIn();
  await owner.openTab('Messages');
  await owner.pressButton('Start a crew');
  await owner.fillField('Crew name', 'Weekend crew');
  await owner.pressButton('Save');
  await owner.pressButton('Invite by link');
  const inviteText = await owner.page.evaluate(() => window.phone.simulator.outgoingTexts.at(-1));

  const members = [await openPhone(), await openPhone()];
  for (const member of members) {
    await member.signIn();
    await openLink(member, inviteText.split('\n').at(-1));
    await member.pressButton('Join crew');
    await expect(member.getButton('Crew details')).toBeVisible();
  }

  await createSpots(owner, [
    ...SET_SPOTS,
    { name: 'Secret', position: { lat: -36.7, lon: 174.9 } },
  ]);
  await owner.page.getByLabel(/back/i).click();
  await owner.openTab('Spots');
  await owner.pressButton('Select spots');
  for (const { name } of SET_SPOTS) await getSpotRow(owner, name).click();
  await owner.pressButton('Add to set');
  await owner.pressButton('New set');
  await owner.fillField('Set name', 'Winter marks');
  await owner.pressButton('Save');
  await owner.pressButton('View');
  await owner.pressButton('Share set');
  await owner.pressButton('Send to Weekend crew');

  for (const member of members) {
    await expect(member.getButton(/^Winter marks Set of 3 spots/)).toBeVisible();
    await member.pressButton('Save all 3');
    await expect(member.page.getByText('In your spots')).toBeVisible();
    expect(await getSavedSpots(member)).toMatchObject(SET_SPOTS);
    await expect
      .poll(() => member.page.evaluate(() => window.phone.root.accountStores.sets.listSets()))
      .toMatchObject([{ name: 'Winter marks' }]);
  }
});
