import { expect, test } from 'vitest';
import { PositionFeed } from '../../../src/features/position/PositionFeed';
import { createDraftAtFix } from '../../../src/features/spots/form/spotDraft';
import { createPositionDevice } from '../../support/positionDevice';

const namer = { nameAt: async () => 'Rangitoto Channel' };

async function startFeed() {
  const controls = createPositionDevice();
  return { ...controls, feed: await PositionFeed.start(controls.device) };
}

test('a draft keeps the position of the first tap while the boat moves on', async () => {
  const { feed, emitFix } = await startFeed();
  emitFix({ lat: -36.8, lon: 174.8 });

  const draft = createDraftAtFix(feed, namer);
  emitFix({ lat: -36.9 });

  expect(await draft).toEqual({
    position: { lat: -36.8, lon: 174.8 },
    suggestedName: 'Rangitoto Channel',
    oldFixAgeMs: null,
  });
});

test('a draft from a fix older than 10 s carries its age', async () => {
  const { feed, emitFix, clock } = await startFeed();
  emitFix();
  await clock.advance(11_000);
  expect(await createDraftAtFix(feed, namer)).toMatchObject({ oldFixAgeMs: 11_000 });
});

test('there is no draft before the first fix', async () => {
  const { feed } = await startFeed();
  expect(await createDraftAtFix(feed, namer)).toBeNull();
});
