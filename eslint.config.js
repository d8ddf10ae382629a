import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['core', 'app', 'server', 'charts', 'dev', 'test', 'bench'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@kesha-antonov/react-native-background-downloader',
  '@maplibre/maplibre-react-native',
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-compass-heading',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
];

const workspacesOtherThanCore = {
  regex: '^@fishing-chart/(?!core/)',
  message: 'Imports run one way: dev, test, bench → app, server, charts → core.',
};
const relativeWorkspacePaths = {
  regex: `^(\\.\\./)+((${WORKSPACES.join('|')})/(src|test)|test)/`,
  message: 'Import another workspace by its package name; source never imports tests.',
};
const nodeBuiltins = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on Hermes, which has no Node built-ins.',
};
const uiLibraries = {
  regex: '^(react|mobx|@react-)',
  message: 'core holds pure functions only.',
};
const nativeLibraries = {
  group: NATIVE_LIBRARIES,
  allowTypeImports: true,
  message: 'Use `import type`; app/index.ts passes the native library to its adapter.',
};
const iconBarrel = {
  regex: '^lucide-react-native(/icons)?$',
  message: 'Import lucide-react-native/icons/NAME: Metro would bundle every icon of the index.',
};

const tapCapturingList = {
  selector:
    'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
  message:
    'Set keyboardShouldPersistTaps="handled". Otherwise, on a phone, the first tap only closes the keyboard, even in a Sheet that is rendered inside this list.',
};

function restrictImports(files, patterns) {
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const oneWayImports = [workspacesOtherThanCore, relativeWorkspacePaths];

export default defineConfig(
  globalIgnores(['**/.cache/', '**/test-results/', 'app/android/', 'app/ios/', 'app/build/']),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['*/src/**/*.{ts,tsx}', 'app/index.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'vi', property: 'mock', message: 'Pass a test double as an argument.' },
        { object: 'vi', property: 'doMock', message: 'Pass a test double as an argument.' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,dev}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['app/src/**/*.tsx'], rules: { 'no-restricted-syntax': ['error', tapCapturingList] } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('core/src/**', [...oneWayImports, nodeBuiltins, uiLibraries]),
  restrictImports('app/src/**', [...oneWayImports, nodeBuiltins, nativeLibraries, iconBarrel]),
  restrictImports('app/index.ts', [...oneWayImports, nodeBuiltins]),
  restrictImports('{server,charts}/src/**', oneWayImports),
  restrictImports('{core,app,server,charts}/test/**', [workspacesOtherThanCore]),
);
