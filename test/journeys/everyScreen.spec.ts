import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { signInAsSampleSkipper } from '../support/sampleAccount';
import { SIGN_IN_SCREEN, SIGNED_IN_SCREENS } from '../support/screens';
import { visitScreens } from '../support/screenTree';

async function listSeriousViolations({ page }: Phone) {
  // Legacy mode runs in the page itself, without opening a second one for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectAccessible(phone: Phone, screenName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({ colorScheme });
    // Media query listeners run before the next frame's callbacks.
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
    expect.soft(await listSeriousViolations(phone), `${screenName}, ${colorScheme}`).toEqual([]);
  }
}

test('the sign-in screens have no serious accessibility violation', async ({ phone }) => {
  await visitScreens(phone, SIGN_IN_SCREEN, (name) => expectAccessible(phone, name));
});

for (const root of SIGNED_IN_SCREENS) {
  test(`the screens from "${root.name}" on show sample content and pass axe`, async ({
    phone,
    site,
  }) => {
    test.slow();
    await signInAsSampleSkipper(phone, site);
    await visitScreens(phone, root, (name) => expectAccessible(phone, name));
  });
}
