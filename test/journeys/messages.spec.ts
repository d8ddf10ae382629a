import AxeBuilder from '@axe-core/playwright';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { chooseChip, getSavedCatches, saveCatch } from '../support/catches';
import { expect, test } from '../support/fixtures';
import { createCrew, openThread, sendText } from '../support/messages';
import { createSpots, getSavedSpots } from '../support/spots';

async function openCrewPhones({ site, openPhone }) {
  const [owner, member] = [await openPhone(), await openPhone()];
  await owner.signIn(await site.createUser('Sample Skipper'));
  await member.signIn(await site.createUser('Sample Crew'));
  await createCrew('Weekend crew', owner, member);
  return { owner, member };
}

test('a message typed offline survives a restart, then arrives unread and as plain text', async ({
  site,
  openPhone,
}) => {
  const { owner, member } = await openCrewPhones({ site, openPhone });
  await owner.simulate({ hasSignal: false });
  await openThread(owner, 'Weekend crew');
  await sendText(owner, '<b>Tāmure</b> at six');
  await expect(owner.getButton(/at six Waiting to send/)).toBeVisible();
  await owner.launchApp();
  await openThread(owner, 'Weekend crew');
  await expect(owner.getButton(/at six Waiting to send/)).toBeVisible();

  await owner.simulate({ hasSignal: true });

  await expect(owner.getButton(/at six Sent/)).toBeVisible();
  await expect(member.page.getByRole('tab', { name: 'Messages 1 unread' })).toBeVisible();
  await openThread(member, 'Weekend crew');
  await expect(member.page.getByText('<b>Tāmure</b> at six', { exact: true })).toBeVisible();
  await expect(member.page.getByLabel('1 unread')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page: member.page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('a removed member loses the thread and keeps their saved spot and their draft', async ({
  site,
  openPhone,
}) => {
  const { owner, member } = await openCrewPhones({ site, openPhone });
  await createSpots(owner, [
    { name: 'Reef edge', position: DEFAULT_BOAT_POSITION, note: 'Private' },
  ]);
  await openThread(owner, 'Weekend crew');
  await owner.pressButton('Send a spot');
  await owner.pressButton(/^Reef edge/);
  await owner.pressButton('Send to Weekend crew');
  await openThread(member, 'Weekend crew');
  await member.pressButton('Save a copy');
  await expect(member.page.getByText('In your spots')).toBeVisible();
  await member.fillField('Message', 'Half a thought');

  await owner.pressButton('Crew details');
  await owner.pressButton(/^Sample Crew/);
  await owner.pressButton('Remove from crew');
  await owner.pressButton('Remove');

  await expect(member.page.getByText('You’re not in this conversation')).toBeVisible();
  await expect(member.page.getByText('Half a thought')).toBeVisible();
  expect(await getSavedSpots(member)).toMatchObject([{ name: 'Reef edge', note: '' }]);
});

test('each set card is saved as a set, even if its spots are saved already', async ({
  site,
  openPhone,
}) => {
  const { owner, member } = await openCrewPhones({ site, openPhone });
  await createSpots(owner, [
    { name: 'Reef edge', position: DEFAULT_BOAT_POSITION },
    { name: 'Gannet patch', position: DEFAULT_BOAT_POSITION },
  ]);
  const sendSet = (name: string) =>
    owner.page.evaluate(async (name) => {
      const { messages, spots } = window.phone.root.accountStores;
      const { id } = messages.conversations.result.find(({ crew }) => crew);
      const set = { name, spots: await spots.getAllSpots() };
      await messages.outbox.sendMessage(id, { kind: 'set', set });
    }, name);
  await openThread(member, 'Weekend crew');

  await sendSet('Saturday');
  await member.pressButton('Save all 2');
  await expect(member.page.getByText('In your spots')).toHaveCount(1);
  await sendSet('Sunday');
  await member.pressButton('Save as a set');
  await expect(member.page.getByText('In your spots')).toHaveCount(2);

  const sets = await member.page.evaluate(() => window.phone.root.accountStores.sets.listSets());
  expect(sets).toMatchObject([
    { name: 'Saturday', spotCount: 2 },
    { name: 'Sunday', spotCount: 2 },
  ]);
});

test('a shared catch shows its photo, and its place is not sent', async ({ site, openPhone }) => {
  const { owner, member } = await openCrewPhones({ site, openPhone });
  await owner.moveBoat(DEFAULT_BOAT_POSITION);
  await owner.pressButton('Log a catch');
  await chooseChip(owner, 'Snapper');
  await owner.pressButton('Take a photo');
  await owner.pressButton('Take photo');
  await saveCatch(owner);
  expect(await getSavedCatches(owner)).toMatchObject([
    { place: { position: DEFAULT_BOAT_POSITION } },
  ]);

  await owner.openTab('Stats');
  await owner.pressButton('Catch log');
  await owner.pressButton(/Snapper/);
  await owner.pressButton('Share');
  await owner.pressButton('Send to Weekend crew');

  await openThread(member, 'Weekend crew');
  await expect(member.page.getByLabel('Catch photo')).toBeVisible();
  const stored = await site.backend.context.database
    .selectFrom('messages')
    .select('content')
    .execute();
  expect(JSON.stringify(stored)).not.toMatch(/position|spot/);
});

test('a reported sender can be blocked, which hides their messages until unblocked', async ({
  site,
  openPhone,
}) => {
  const { owner, member } = await openCrewPhones({ site, openPhone });
  await openThread(member, 'Weekend crew');
  await sendText(member, 'Rude words');
  await openThread(owner, 'Weekend crew');
  for (const action of ['Send report', 'Block Sample Crew']) {
    await owner.pressButton(/Rude words/);
    await owner.pressButton('Report or block');
    await owner.pressButton(action);
  }
  await owner.pressButton('Block');

  await expect(owner.page.getByText('Rude words')).toHaveCount(0);
  const reports = await site.backend.context.database.selectFrom('reports').selectAll().execute();
  expect(reports).toMatchObject([{ content: { text: 'Rude words' } }]);

  await owner.pressButton('Crew details');
  await owner.pressButton(/^Sample Crew/);
  await owner.pressButton('Unblock');
  await owner.page.getByLabel(/back/i).filter({ visible: true }).click();
  await expect(owner.getButton(/Rude words/)).toBeVisible();
});

test('a new crew keeps a draft while the user is elsewhere', async ({ phone }) => {
  await phone.signIn();
  await phone.openTab('Messages');
  await phone.pressButton('Start a crew');
  await phone.fillField('Crew name', 'Weekend crew');
  await phone.pressButton('Save');
  await phone.fillField('Message', 'Half a thought');

  await phone.page.getByLabel(/back/i).click();
  await phone.pressButton(/Draft: Half a thought/);

  await expect(phone.page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});
