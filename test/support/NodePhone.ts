import { RootStore } from '@fishing-chart/app/shell/RootStore';
import type { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { MemoryFiles } from '@fishing-chart/app/test-support/MemoryFiles';
import { createFileSql } from '@fishing-chart/app/test-support/nodeSql';
import { createPositionDevice } from '@fishing-chart/app/test-support/positionDevice';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

const ignoreSubscription = () => () => {};
/** Every method resolves an empty list. */
const noOpNotifier = new Proxy({}, { get: () => async () => [] });

async function loadFiles(directory: string, contentsByPath: Map<string, Uint8Array>) {
  await mkdir(directory, { recursive: true });
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) {
      contentsByPath.set(relative(directory, path), new Uint8Array(await readFile(path)));
    }
  }
}

async function saveFiles(directory: string, contentsByPath: Map<string, Uint8Array>) {
  for (const [path, content] of contentsByPath) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
}

/** All of the app's stores, with no screens, on the databases, files and keychain in `directory`. */
export class NodePhone {
  root: RootStore;
  /** Null means no signal. Sockets never connect, so messages arrive only by catching up. */
  serverUrl: string | null = null;
  readonly files = new MemoryFiles();
  readonly sensors: ReturnType<typeof createPositionDevice>;
  readonly reportedErrors: unknown[] = [];

  private readonly secrets = new Map<string, Uint8Array>();
  private readonly openConnections = new Set();
  private readonly linkListeners = [];

  private constructor(
    private readonly directory: string,
    private readonly clock: ManualClock,
  ) {
    this.sensors = createPositionDevice(clock);
  }

  static async launchApp(directory: string, clock: ManualClock) {
    const phone = new NodePhone(directory, clock);
    await loadFiles(join(directory, 'files'), phone.files.contents);
    await loadFiles(join(directory, 'keychain'), phone.secrets);
    phone.root = RootStore.start(phone.createDevice());
    await phone.root.openStores();
    if (phone.root.hasFailed) throw phone.reportedErrors[0];
    return phone;
  }

  openLink(url: string) {
    for (const listener of this.linkListeners) listener(url);
  }

  /** Sends everything queued and fetches everything new, or rejects. */
  async syncAll() {
    const { sync, messages } = this.root.accountStores;
    await sync.syncNow();
    await messages.catchUpLoop.runNow();
    const error = sync.lastError ?? messages.catchUpLoop.lastError;
    if (error) throw error;
  }

  /** One list for each open database. */
  listSchemaDefinitions() {
    return Promise.all(
      [...this.openConnections].map((connection) =>
        connection.execute('SELECT name, sql FROM sqlite_schema ORDER BY name', []),
      ),
    );
  }

  /** Leaves `directory` as a killed app would: a trip stays in progress and a watch stays armed. */
  async killApp() {
    this.root.accountStores?.sync.stop();
    this.root.accountStores?.messages.close();
    await this.clock.advance(0);
    for (const connection of this.openConnections) await connection.close();
    await saveFiles(join(this.directory, 'files'), this.files.contents);
    await saveFiles(join(this.directory, 'keychain'), this.secrets);
  }

  private sendRequest(path: string, init?: RequestInit) {
    if (!this.serverUrl) return Promise.reject(new TypeError('Network request failed'));
    return fetch(this.serverUrl + path, init);
  }

  private async openDatabase(fileName: string) {
    const connection = await createFileSql(this.directory).openDatabase(fileName);
    this.openConnections.add(connection);
    return {
      execute: connection.execute,
      close: () => {
        this.openConnections.delete(connection);
        return connection.close();
      },
    };
  }

  private createDevice() {
    const { files, secrets, sensors } = this;
    return {
      ...sensors.device,
      files,
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      downloads: {
        startTransfer: async ({ url, destinationPath }, { onDone }) => {
          const response = await this.sendRequest(url);
          await files.writeBytes(destinationPath, new Uint8Array(await response.arrayBuffer()));
          onDone();
        },
        cancelTransfer: async () => {},
      },
      keychain: {
        getSecret: async (key) =>
          secrets.has(key) ? Buffer.from(secrets.get(key)).toString() : null,
        setSecret: async (key, secret) => void secrets.set(key, Buffer.from(secret)),
      },
      links: { watchIncomingUrls: (listener) => this.linkListeners.push(listener) },
      network: {
        serverUrl: '',
        fetch: (path, init) => this.sendRequest(path, init),
        openSocket: () => ({ send() {}, close() {} }),
        watchConnectivity: ignoreSubscription,
      },
      notifier: noOpNotifier,
      screen: { setKeepAwake() {} },
      sql: { openDatabase: (fileName) => this.openDatabase(fileName) },
    };
  }
}
