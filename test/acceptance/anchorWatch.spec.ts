import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { armAnchorWatch } from '../support/anchorWatch';
import { expect, test } from '../support/fixtures';

test('check 6: in the background, a drift of 150 m notifies within two fixes', async ({
  phone,
}) => {
  await phone.signIn();
  await armAnchorWatch(phone);
  await phone.simulate({ isForeground: false, hasSignal: false });
  await expect(phone.page.locator('#root')).toHaveText('The app is in the background.');

  const titlesAfterEachFix = await phone.page.evaluate(
    async (position) => {
      const { device, root, simulator } = window.phone;
      const waitForFix = () =>
        new Promise((resolve) => root.deviceStores.position.watchFixes(() => setTimeout(resolve)));
      const listTitles = () => [...device.notifier.shownAlarms.values()].map(({ title }) => title);
      simulator.update({ position, accuracyM: 10 });
      return [await waitForFix().then(listTitles), await waitForFix().then(listTitles)];
    },
    getDestination(DEFAULT_BOAT_POSITION, 0, 150),
  );

  expect(titlesAfterEachFix).toEqual([[], ['Anchor dragging']]);
});
