import { dragTimeSlider, getReadout, getTimeSlider, publishForecast } from '../support/conditions';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const READOUT_PATTERNS = {
  Wind: /\d+ kn [NESW]+gusts \d+ kn/,
  Swell: /\d\.\d m[NESW]+ \d+ s/,
  Rain: /Dry|mm\/h/,
  Tide: /\d\.\d m (rising|falling)(high|low) .* at \d\d:\d\d/,
};

async function expectFiveDays(phone: Phone) {
  for (const [fraction, expectedHour] of [
    [0.01, 0],
    [0.99, 120],
  ]) {
    await dragTimeSlider(phone, fraction);
    // The timeline starts at the current hour, which can change during the test.
    const hour = Number(await getTimeSlider(phone).getAttribute('aria-valuenow'));
    expect(Math.abs(hour - expectedHour)).toBeLessThanOrEqual(1);
    for (const [label, pattern] of Object.entries(READOUT_PATTERNS)) {
      await expect(getReadout(phone, label)).toHaveText(pattern);
    }
  }
  await expect(getTimeSlider(phone).locator('canvas')).toBeVisible();
}

test('check 5: five days of conditions appear online, and again offline with their age', async ({
  site,
  phone,
}) => {
  const { page } = phone;
  await publishForecast(site);
  await phone.signIn();

  await phone.openTab('Conditions');
  await expectFiveDays(phone);

  await phone.simulate({ hasSignal: false });
  await site.stopServer();
  await page.clock.setSystemTime(Date.now() + 7 * 3_600_000);
  await phone.launchApp();
  await phone.openTab('Conditions');

  await expect(page.getByText(/^Updated 7 h ago · Practice weather run \w+ \d\d:00/)).toBeVisible();
  await expectFiveDays(phone);
});
