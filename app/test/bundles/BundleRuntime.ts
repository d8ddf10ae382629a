import { createHash, getRandomValues } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import sqlite from 'node-sqlite3-wasm';
import settings from '../../app.json';
import { resolveAppPath } from '../support/appFiles';
import { MISSING_GLOBALS } from './phoneGlobals';
import { ViewTree } from './ViewTree';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** A native object with the given members, whose every other method does nothing. */
function createNativeDouble(members = {}) {
  return new Proxy(members, {
    get(target, name) {
      if (name in target || name === 'then') return target[name];
      return name === 'getConstants' ? () => ({}) : async () => null;
    },
  });
}

/** A native object, any member or result of which is another one. As a promise, it never settles. */
function createOpaqueDouble() {
  return new Proxy(() => {}, {
    get: createOpaqueDouble,
    apply: createOpaqueDouble,
  });
}

const withConstants = (constants: object) => ({ getConstants: () => constants });

/** Holds only copies of the app's assets, as a map from each copy's path to the asset's. */
function createFileSystemModule() {
  const assetPaths = new Map<string, string>();
  const readBytes = (path) => readFileSync(resolveAppPath('assets', assetPaths.get(path)));
  const copyAsset = async (assetPath, path) => void assetPaths.set(path, assetPath);
  return {
    ...withConstants({ DocumentDirectoryPath: '/documents', MainBundlePath: '.' }),
    copyFile: copyAsset,
    copyFileAssets: copyAsset,
    moveFile: (sourcePath, path) => copyAsset(assetPaths.get(sourcePath), path),
    exists: async (path) => assetPaths.has(path),
    hash: async (path) => createHash('sha256').update(readBytes(path)).digest('hex'),
    readFile: async (path) => readBytes(path).toString('base64'),
  };
}

/**
 * Runs a release bundle on V8, with only a phone's globals. All of its JavaScript is real, React
 * Native's included, and so is SQLite. The other native modules are doubles, and it has no network.
 */
export class BundleRuntime {
  readonly views = new ViewTree();
  readonly errors: string[] = [];
  readonly requests: { url: string; body?: string }[] = [];

  private readonly timers = new Set<NodeJS.Timeout>();
  private readonly context;

  constructor(
    private readonly platform: string,
    private readonly keychain: Record<string, string> = {},
  ) {
    const modules = this.createNativeModules();
    this.context = createContext({
      ...this.createEngineGlobals(),
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      nativeModuleProxy: new Proxy(
        {},
        { get: (_, name) => createNativeDouble((modules[name] ??= {})) },
      ),
      nativeFabricUIManager: this.views.uiManager,
      nativeLoggingHook: (message: string, level: number) => level > 2 && this.errors.push(message),
      __nativeComponentRegistry__hasComponent: () => true,
      __OPSQLiteProxy: { open: () => this.openDatabase() },
      SkiaApi: createOpaqueDouble(),
      SkiaViewApi: createOpaqueDouble(),
    });
    for (const name of [...MISSING_GLOBALS, 'console']) this.evaluate(`delete globalThis.${name}`);
  }

  evaluate(code: string) {
    return runInContext(code, this.context, { filename: 'index.bundle' });
  }

  startApp(bundle: string): void {
    this.evaluate(bundle);
    if (this.errors.length > 0) throw new Error(`The bundle failed to load: ${this.errors[0]}`);
    this.context.RN$AppRegistry.runApplication(settings.name, { rootTag: 1, fabric: true });
  }

  emitEvent(name: string, event: object): void {
    this.context.__rctDeviceEventEmitter.emit(name, event);
  }

  listRequestBodies(host: string): (string | undefined)[] {
    return this.requests.filter(({ url }) => new URL(url).host === host).map(({ body }) => body);
  }

  stop(): void {
    for (const timer of this.timers) clearTimeout(timer);
  }

  private createEngineGlobals() {
    const trackTimer = (timer: NodeJS.Timeout) => {
      this.timers.add(timer);
      return Number(timer);
    };
    return {
      ...{ atob, btoa, TextDecoder, TextEncoder, clearTimeout, clearInterval },
      setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
      setInterval: (callback, intervalMs) => trackTimer(setInterval(callback, intervalMs)),
      requestAnimationFrame: (callback) => trackTimer(setTimeout(callback, 16)),
      cancelAnimationFrame: clearTimeout,
    };
  }

  private openDatabase() {
    const database = new sqlite.Database();
    return { execute: async (sql, params) => ({ rows: database.all(sql, params && [...params]) }) };
  }

  private createNativeModules() {
    return {
      AppState: withConstants({ initialAppState: 'active' }),
      Appearance: { getColorScheme: () => 'light' },
      DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
      ExceptionsManager: { reportException: ({ message }) => this.errors.push(message) },
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: {
        now: () => performance.now(),
        timeOrigin: () => performance.timeOrigin,
      },
      // Every flag is undefined, so it takes its default.
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true }),
      Networking: {
        sendRequest: (...args) => {
          const { url, data } = this.platform === 'ios' ? args[0] : { url: args[1], data: args[4] };
          this.requests.push({ url, body: data?.string });
        },
      },
      NitroModules: { install: () => void (this.context.NitroModulesProxy = createOpaqueDouble()) },
      NotifeeApiModule: { getNotificationSettings: async () => ({ android: {}, ios: {} }) },
      PlatformConstants: withConstants({
        Version: 36,
        osVersion: '26.0',
        reactNativeVersion: { major: 0, minor: 89, patch: 0 },
      }),
      ReactNativeFs: createFileSystemModule(),
      RNBackgroundDownloader: { getExistingDownloadTasks: async () => [] },
      RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
      RNCSafeAreaContext: withConstants({
        initialWindowMetrics: { frame: WINDOW, insets: INSETS },
      }),
      RNGetRandomValues: {
        getRandomBase64: (byteCount) => getRandomValues(Buffer.alloc(byteCount)).toString('base64'),
      },
      RNKeychainManager: {
        getGenericPasswordForOptions: async ({ service }) =>
          service in this.keychain && { password: this.keychain[service] },
      },
      RNPermissions: {
        check: async () => 'granted',
        checkNotifications: async () => ({ status: 'granted' }),
      },
      SourceCode: withConstants({ scriptURL: 'file:///index.bundle' }),
    };
  }
}
