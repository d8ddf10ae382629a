import { RESERVE_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { flyChartTo, tapChart } from './chart';
import type { Phone } from './Phone';
import { SCENARIO_SCREENS } from './scenarioScreens';
import {
  defineOverlay,
  defineScreen,
  defineState,
  defineTab,
  pressButtons,
  selectTool,
  type ScreenNode,
} from './screenTree';

const OPEN_WATER_POSITION = { lat: -36.798, lon: 174.812 };
/** Clear of the sample spot at `RESERVE_POSITION`. */
const INSIDE_RESERVE_POSITION = { ...RESERVE_POSITION, lat: RESERVE_POSITION.lat - 0.002 };

const tapPosition = (position) => async (phone: Phone) => {
  await flyChartTo(phone.page, position, 14);
  await tapChart(phone.page, position);
};

async function requestResetCode(phone: Phone) {
  await phone.fillField('E-mail', 'skipper@example.com');
  await phone.fillField('New password', 'a-new-password');
  await phone.pressButton('Send code');
}

export const SIGN_IN_SCREEN = defineState('Sign in', async () => {}, 'Forgot password?', [
  defineScreen('Create an account', 'Create an account', 'Send code'),
  defineScreen('Sign in by text', 'Use mobile number', 'Mobile number'),
  defineState('Reset password', 'Forgot password?', 'Send code', [
    defineState('Code', requestResetCode, 'code sent to'),
  ]),
]);

const CHART_TAB = defineTab('Chart', 'Speed', [
  defineOverlay('Tools', 'Chart tools', 'Anchor watch'),
  defineOverlay('New spot', 'Save a spot', 'New spot'),
  defineOverlay('Find a place', 'Find a place', 'Find a place'),
  defineOverlay('Chart key', selectTool('Chart key'), 'Dries at low tide'),
  {
    ...defineOverlay('Forecast layer', selectTool('Forecast'), 'Swell'),
    close: pressButtons('Hide forecast'),
  },
  defineOverlay('What is here', tapPosition(OPEN_WATER_POSITION), 'Bearing'),
  defineOverlay('What is here in a reserve', tapPosition(INSIDE_RESERVE_POSITION), /reserve/i),
  defineScreen('Emergency', 'Emergency', 'Call 111'),
  defineScreen('Anchor watch', selectTool('Anchor watch'), 'From anchor', [
    defineOverlay('Alarm radius', /^Radius/, 'Alarm radius'),
  ]),
  defineScreen('Trips', selectTool('Trips'), 'Outer bank at dawn', [
    defineScreen('Trip', /^Outer bank at dawn/, 'Export as GPX'),
  ]),
]);

const SPOTS_TAB = defineTab('Spots', 'Channel edge', [
  defineOverlay('Sort spots', /^Sort:/, 'Sort spots'),
  defineOverlay('Spots menu', 'Add, import or export', 'Export all spots'),
  defineScreen('Sets', 'Sets', 'After-work snapper', [
    defineOverlay('New set', 'New set', 'New set'),
    defineScreen('Set', /^After-work snapper/, 'Lighthouse foul', [
      defineScreen('Choose spots', /^Add or remove spots/, 'Islington Bay'),
    ]),
  ]),
  defineState('Selection', pressButtons('Select spots', 'Select all'), /\d+ selected/, [
    defineOverlay('Add to set', 'Add to set', 'After-work snapper'),
    defineOverlay('Change type', 'Type', 'Anchorage'),
    defineOverlay('Export spots', 'Export', 'GPX'),
    defineOverlay('Delete spots', 'Delete', /Delete \d+ spots/),
  ]),
]);

const CONDITIONS_TAB = defineTab('Conditions', 'Windows, best bite first', [
  defineOverlay('Limits', /^Your limits/, 'Wind limit'),
  defineOverlay('Tide station', /^(?!Your limits).+ Change$/, 'Tide station'),
]);

const MESSAGES_TAB = defineTab('Messages', 'Saturday crew', [
  defineScreen('Thread', /^Saturday crew/, 'See you at the ramp', [
    defineScreen('Shared set', /Saturday run/, 'Channel edge'),
    defineScreen('Shared spot', /Gannet patch/, 'Birds working here', [
      defineOverlay('Report', 'Report or block', 'Report this message'),
    ]),
    defineScreen('Shared catch', /Snapper/, '64 cm'),
    defineOverlay('Message', /See you at the ramp/, 'Report or block'),
    defineOverlay('Send a spot', 'Send a spot', 'Channel edge'),
    defineScreen('Crew', 'Crew details', '2 members', [
      defineOverlay('Member', /^Sample Crew/, 'Remove from crew'),
    ]),
  ]),
  defineScreen('Direct thread', /^(SC )?Sample Crew/, 'landing net', [
    defineOverlay('Contact options', 'Options', 'Block Sample Crew'),
  ]),
  defineScreen('Contacts', 'Crews and contacts', 'Sample Crew', [
    defineOverlay('New crew', /^Start a crew/, 'Start a crew'),
  ]),
]);

const STATS_TAB = defineTab('Stats', 'Snapper', [
  defineOverlay('Dates', /^Dates:/, 'Use these dates'),
  defineScreen('Catch log', 'Catch log', /^Snapper · /, [
    defineScreen('Catch', /Snapper · /, 'Bait or method', [
      defineOverlay('Share catch', 'Share', 'Saturday crew'),
    ]),
  ]),
  defineScreen('Log catch', 'Log catch', 'Bait or method', [
    defineOverlay('Species', 'More: Species', 'Kahawai'),
    defineOverlay('Catch place', /^Place:/, 'Channel edge'),
    defineScreen('Camera', 'Take a photo', 'Photo'),
    defineScreen('Measure', 'Measure with the camera', /card/, [
      defineState('Marking', 'Freeze', 'Use length', [
        defineOverlay('Reference', 'Not a card?', 'Measure against'),
      ]),
    ]),
  ]),
]);

const SETTINGS_SCREEN = defineScreen('Settings', selectTool('Settings'), 'Sample Skipper', [
  defineOverlay('Change name', /^Sample Skipper/, 'Change your name'),
  defineOverlay('Safe depth', /^Default safe depth/, 'Default safe depth'),
  defineScreen('Area Download', /^Manage downloads/, 'Waiheke (practice)'),
  defineScreen('Sync', /^Sync/, 'Sync now'),
  defineOverlay('Sign out', /^Sign out/, 'Sign out?'),
  defineOverlay('Delete account', /^Delete account/, 'Delete your account?'),
]);

/** Each root opens from the Chart tab of the sample skipper's account. */
export const SIGNED_IN_SCREENS: ScreenNode[] = [
  CHART_TAB,
  SPOTS_TAB,
  CONDITIONS_TAB,
  MESSAGES_TAB,
  STATS_TAB,
  SETTINGS_SCREEN,
  ...SCENARIO_SCREENS,
];
