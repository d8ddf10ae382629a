import type { Session } from '@fishing-chart/core/api/accounts';
import type { TestServer } from './testServer';

/** Two new, unrelated accounts. */
interface AccessScenario {
  server: TestServer;
  owner: Session;
  stranger: Session;
}

/** Gives `owner` some data, then asserts that `stranger` can neither read nor change it. */
type IsolationCheck = (scenario: AccessScenario) => Promise<void>;

type AccessRule =
  { checkIsolation: IsolationCheck } | { publicReason: string; checkIsolation?: IsolationCheck };

/** Keyed by method and pattern, such as `GET /media/:id`. A GET rule also covers HEAD. */
export type AccessRules = Record<string, AccessRule>;
