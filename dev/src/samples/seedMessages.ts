import type { MessageContent } from '@fishing-chart/core/api/messages';
import { createCatchSnapshot, createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { DAY_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { ServerContext } from '@fishing-chart/server/context';
import { addCrewMember, createCrew } from '@fishing-chart/server/crews/crews';
import { sendMessage } from '@fishing-chart/server/messages/sendMessage';
import { addMessageTables } from '@fishing-chart/server/messages/tables';
import { randomUUID } from 'node:crypto';
import type { SAMPLE_ACCOUNTS } from './sampleAccounts';
import { createSampleCatches } from './sampleCatches';
import { SAMPLE_SPOTS } from './sampleSpots';

type Sender = keyof typeof SAMPLE_ACCOUNTS;
type SampleMessage = [sender: Sender, ageMinutes: number, content: string | MessageContent];

const DIRECT_MESSAGES: SampleMessage[] = [
  ['skipper', 2900, 'Did I leave the landing net in your ute?'],
  ['crew', 2870, 'Yes, I’ll bring it on Saturday.'],
];

function createCrewMessages(nowMs: number): SampleMessage[] {
  const spots = SAMPLE_SPOTS.slice(0, 3).map((spot) =>
    createSpotSnapshot(spot, { includeNote: false }),
  );
  const catchCard: MessageContent = {
    kind: 'catch',
    catch: createCatchSnapshot(createSampleCatches(nowMs)[0]!, null, {
      includeNote: false,
      includePlace: false,
    }),
  };
  const spotCard: MessageContent = {
    kind: 'spot',
    spot: {
      id: randomUUID(),
      type: 'fishing',
      name: 'Gannet patch',
      position: { lat: -36.735, lon: 174.87 },
      depthM: 18,
      note: 'Birds working here on the turn of the tide.',
    },
  };
  return [
    ['skipper', 1500, catchCard],
    ['crew', 1492, 'Beauty! Here’s one to try next time.'],
    ['crew', 1480, spotCard],
    ['skipper', 95, 'Saturday looks light. Here’s the plan.'],
    ['skipper', 94, { kind: 'set', set: { name: 'Saturday run', spots } }],
    ['crew', 12, 'Ka pai. See you at the ramp at six.'],
  ];
}

/** Does nothing once the two accounts have been contacts, so leaving the crew stands. */
export async function seedMessages(
  context: ServerContext,
  userIds: Record<Sender, string>,
): Promise<void> {
  const database = addMessageTables(context.database);
  const nowMs = context.now();
  const directConversationQuery = database
    .selectFrom('peers')
    .select('conversation_id')
    .where('user_id', '=', userIds.skipper)
    .where('peer_id', '=', userIds.crew);
  if (await directConversationQuery.executeTakeFirst()) return;

  async function sendSamples(conversationId: string, samples: SampleMessage[]): Promise<void> {
    for (const [sender, ageMinutes, sample] of samples) {
      const content: MessageContent =
        typeof sample === 'string' ? { kind: 'text', text: sample } : sample;
      const message = { id: randomUUID(), conversationId, senderId: userIds[sender], content };
      await sendMessage(database, message, nowMs - ageMinutes * MINUTE_MS);
    }
  }

  const crewId = await createCrew(database, userIds.skipper, 'Saturday crew', nowMs - 3 * DAY_MS);
  await addCrewMember(database, crewId, userIds.crew, nowMs - 3 * DAY_MS);
  await sendSamples(crewId, createCrewMessages(nowMs));
  await sendSamples(
    (await directConversationQuery.executeTakeFirstOrThrow()).conversation_id,
    DIRECT_MESSAGES,
  );
}
