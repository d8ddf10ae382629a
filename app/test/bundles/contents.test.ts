import { parse } from 'acorn';
import { analyze } from 'eslint-scope';
import globals from 'globals';
import { describe, expect, it } from 'vitest';
import { listModules, PLATFORMS } from './bundleModules';
import {
  ENGINE_GLOBALS,
  MISSING_GLOBALS,
  REACT_NATIVE_GLOBALS,
  REVIEWED_LIBRARY_GLOBALS,
} from './phoneGlobals';

const OWN_SOURCE_PATTERN = /^(?:app\/(?:src\/|assets\/|index\.ts|app\.json)|core\/src\/)/;
const AVAILABLE_GLOBALS = new Set([
  ...Object.keys(globals.es2021).filter((name) => !MISSING_GLOBALS.includes(name)),
  ...ENGINE_GLOBALS,
  ...REACT_NATIVE_GLOBALS,
]);
/** These probe the runtime for optional features throughout. startup.test.ts runs them. */
const RUNTIME_PACKAGE_PATTERN =
  /^(?:react|react-native|react-reconciler|@react-native\/.+|@sentry\/.+|metro-runtime|scheduler)$/;

function getPackageName(path: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];
}

function listGlobalNames(code: string): string[] {
  const program = parse(code, { ecmaVersion: 'latest', ranges: true });
  const references = analyze(program, { ecmaVersion: 2025 }).globalScope.through;
  return references.map(({ identifier }) => identifier.name);
}

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  const modules = listModules(platform);
  const ownModules = modules.filter(({ path }) => !getPackageName(path));

  it("holds no code of ours but the app's and core's source", () => {
    const paths = ownModules.map(({ path }) => path);
    expect(paths).toContain('app/index.ts');
    expect(paths.filter((path) => !OWN_SOURCE_PATTERN.test(path))).toEqual([]);
  });

  it("holds none of the browser's or the tests' libraries", () => {
    const pattern = /^(?:react-dom|react-native-web|maplibre-gl|.*-wasm|vitest|fast-check)$/;
    expect(modules.filter(({ path }) => pattern.test(getPackageName(path)))).toEqual([]);
  });

  it('uses no global that a phone lacks', () => {
    const uses = modules.flatMap(({ path, code }) => {
      const user = getPackageName(path) ?? path;
      if (RUNTIME_PACKAGE_PATTERN.test(user)) return [];
      return listGlobalNames(code)
        .filter((name) => !AVAILABLE_GLOBALS.has(name))
        .filter((name) => !REVIEWED_LIBRARY_GLOBALS[user]?.includes(name))
        .map((name) => `${user}: ${name}`);
    });
    expect([...new Set(uses)]).toEqual([]);
  });

  it('uses only the parts of Intl that Hermes has', () => {
    const pattern = /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)/;
    expect(ownModules.filter(({ code }) => pattern.test(code)).map(({ path }) => path)).toEqual([]);
  });
});
