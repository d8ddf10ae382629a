import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import {
  DEFAULT_BOAT_POSITION,
  HEADLAND_PASSAGE,
  RESERVE_POSITION,
} from '@fishing-chart/dev/practice/practicePositions';
import { armAnchorWatch } from './anchorWatch';
import { goToSpot } from './navigate';
import type { Phone } from './Phone';
import { defineOverlay, defineScreen, defineState, pressButtons, selectTool } from './screenTree';
import { openLink, sendLink } from './sharing';
import { openSpot } from './spots';

const SPOT_NAME = 'Behind Musick Point';

const moveBoatTo = (position) => (phone: Phone) => phone.moveBoat(position);

async function openImport(phone: Phone) {
  await phone.openTab('Spots');
  await pressButtons('Add, import or export', /^Import marks/)(phone);
}

async function previewMarks(phone: Phone) {
  await phone.fillField(
    'Or paste marks',
    'Reef 36 46.350 S 174 49.100 E\nPin 36 45.900 S 174 49.800 E',
  );
  await phone.pressButton('Preview pasted marks');
}

async function deleteAllSpots(phone: Phone) {
  await phone.openTab('Spots');
  await pressButtons('Select spots', 'Select all', 'Delete')(phone);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

async function openOwnSpotLink(phone: Phone) {
  await openSpot(phone, 'Channel edge');
  await phone.pressButton('Share');
  const { url } = await sendLink(phone);
  await phone.launchApp();
  await openLink(phone, url);
}

function openTruncatedLink(phone: Phone) {
  return openLink(phone, new URL('/spot#truncated', phone.page.url()).href);
}

async function openCrewInvite(phone: Phone) {
  await phone.openTab('Messages');
  await pressButtons(/^Saturday crew/, 'Crew details', 'Invite by link')(phone);
  const text = await phone.page.evaluate(() => window.phone.simulator.outgoingTexts.at(-1));
  await phone.launchApp();
  await openLink(phone, text.split('\n').at(-1));
}

const ROUTE = defineState(
  'Spot Detail',
  (phone) => openSpot(phone, SPOT_NAME),
  'The bar on the way in',
  [
    defineOverlay('Edit spot', 'Edit', 'Edit spot'),
    defineOverlay('Share spot', 'Share', 'Saturday crew'),
    defineState('Go', 'Go', 'Safe depth'),
    defineState('Start from', 'Change start', 'Takapuna ramp'),
    defineState('Planned route', pressButtons(/^Channel edge/, 'Plan route'), /^Start$/),
    defineState('No passage', (phone) => goToSpot(phone, SPOT_NAME, '5'), 'No safe passage at 5 m'),
    defineState('Navigate', 'Use 3 m', 'Next turn', [
      defineScreen('Legs', /^Show \d+ legs/, /^\d{3}°T/),
      defineOverlay('End route', 'End route', 'End this route?'),
    ]),
    defineState('Arrived', moveBoatTo(HEADLAND_PASSAGE.target), 'Arrived'),
  ],
);

const ALERTS = defineState('Recording a trip', selectTool('Start trip'), 'Recording your track', [
  defineScreen('Armed anchor watch', armAnchorWatch, 'Anchor watch armed'),
  defineState('Anchor alarm', moveBoatTo(getDestination(DEFAULT_BOAT_POSITION, 0, 150)), 'Silence'),
  defineState('Disarm', pressButtons('Silence', 'Disarm'), 'Disarm the anchor watch?'),
  defineOverlay(
    'End trip',
    pressButtons('Yes, disarm', 'Chart tools', /^End trip/),
    'End this trip?',
  ),
  defineState('Inside a reserve', moveBoatTo(RESERVE_POSITION), 'Details', [
    defineOverlay('Closed area', 'Details', 'Official rules'),
  ]),
  defineState('Man overboard', pressButtons('Emergency', 'Man overboard'), 'A direct line'),
]);

const IMPORT = defineState('Import marks', openImport, 'Choose a file', [
  defineState('Import preview', previewMarks, 'Already here'),
  defineState('Import done', /^Import 2/, 'Imported 2 marks'),
]);

const LINKS = defineState('Received spot', openOwnSpotLink, 'Open my spot', [
  defineOverlay('Link problem', openTruncatedLink, 'Couldn’t open this link'),
  defineState('Invite', openCrewInvite, /already/i),
]);

const RESTORE = defineState('Deleted spots', deleteAllSpots, 'No spots yet', [
  defineState('Restore', pressButtons('Settings', /^Restore/), /\d+ spots/),
  defineState('Restore batch', /^\d+ spots/, 'Channel edge'),
]);

/** Screens that show only after an event or a change of data. Each root opens from the Chart tab. */
export const SCENARIO_SCREENS = [ROUTE, ALERTS, IMPORT, LINKS, RESTORE];
