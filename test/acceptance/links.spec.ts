import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { expect, test } from '../support/fixtures';
import { openLink, openShareSheet, sendLink, SHARED_SPOT } from '../support/sharing';
import { getSavedSpots } from '../support/spots';
import { syncPhones } from '../support/sync';

test("check 7: a spot link opens on Spot Detail, and saving creates the recipient's own spot", async ({
  openPhone,
  site,
}) => {
  const [sender, recipient] = [await openPhone(), await openPhone()];
  const recipientUser = await recipient.signIn();
  await recipient.openTab('Spots');
  await openShareSheet(sender);
  await expect(sender.page.getByText('A link can’t be taken back.')).toBeVisible();
  const { text, url } = await sendLink(sender);
  expect(text).toBe(`Ōtata reef\n36°47.280'S 174°48.360'E\n${url}`);

  await openLink(recipient, url);
  const panel = recipient.page.getByRole('region', { name: SHARED_SPOT.name });
  await expect(panel).toContainText('Fishing · 18 m · Shared with you');
  expect(await getSavedSpots(recipient)).toEqual([]);
  await recipient.pressButton('Save');
  await expect(recipient.getButton('Edit')).toBeVisible();

  await openLink(recipient, url);
  await recipient.pressButton('Open my spot');
  await expect(recipient.getButton('Edit')).toBeVisible();

  await syncPhones(recipient);
  const [source] = await getSavedSpots(sender);
  const storedCopies = await readStoredFieldsById(site.backend.context, recipientUser.id, 'spot');
  expect(Object.values(storedCopies)).toMatchObject([{ ...SHARED_SPOT, note: '' }]);
  expect(Object.keys(storedCopies)).not.toContain(source.id);
});
