import type { AccessRules } from '../../support/accessRule';

const HEALTH_CHECK = { publicReason: 'Load balancers send no token, and the reply is one word.' };
const OPEN_DATA = { publicReason: 'Open data. A token would record where its holder fishes.' };

export default {
  'GET /health/live': HEALTH_CHECK,
  'GET /health/ready': HEALTH_CHECK,
  'GET /charts/catalogue.json': OPEN_DATA,
  'GET /charts/:fileName': OPEN_DATA,
  'GET /forecast': OPEN_DATA,
  'GET /forecast/area': OPEN_DATA,
} satisfies AccessRules;
