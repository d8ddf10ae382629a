import type { Camera } from './camera';
import type { ChartView } from './chartView';
import type { Clock } from './clock';
import type { Compass } from './compass';
import type { CrashReporter } from './crashReporter';
import type { DateTimeInput } from './dateTimeInput';
import type { Documents } from './documents';
import type { Downloads } from './downloads';
import type { Files } from './files';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Location } from './location';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Screen } from './screen';
import type { Sharing } from './sharing';
import type { Sql } from './sql';

/** Everything that the app needs from the platform. Each entry point passes in its own. */
export interface Device {
  camera: Camera;
  chartView: ChartView;
  clock: Clock;
  compass: Compass;
  crashReporter: CrashReporter;
  dateTimeInput: DateTimeInput;
  documents: Documents;
  downloads: Downloads;
  files: Files;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  location: Location;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  screen: Screen;
  sharing: Sharing;
  sql: Sql;
}
