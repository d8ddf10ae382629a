/** V8 has these, and Hermes does not. */
export const MISSING_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** What Hermes and React Native's C++ add to ECMAScript's globals. */
export const ENGINE_GLOBALS = [
  ...['atob', 'btoa', 'TextDecoder', 'TextEncoder'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  ...['requestAnimationFrame', 'cancelAnimationFrame'],
];

/** What the bundle itself installs at startup. `crypto` has only `getRandomValues`. */
export const REACT_NATIVE_GLOBALS = [
  ...['__d', '__r', '__DEV__', 'global', 'window', 'self', 'process', 'navigator', 'console'],
  ...['setImmediate', 'clearImmediate', 'queueMicrotask', 'performance', 'structuredClone'],
  ...['requestIdleCallback', 'cancelIdleCallback', 'regeneratorRuntime', 'crypto'],
  ...['fetch', 'Headers', 'Request', 'Response', 'XMLHttpRequest', 'WebSocket'],
  ...['AbortController', 'AbortSignal', 'URL', 'URLSearchParams'],
  ...['Blob', 'File', 'FileReader', 'FormData'],
  ...['DOMException', 'Element', 'Event', 'HTMLElement', 'PerformanceObserver'],
];

/**
 * Other globals that a library names. Add one only after reading that it is guarded, is installed
 * by the library's native code, or belongs to a feature that the app does not use.
 */
export const REVIEWED_LIBRARY_GLOBALS: Record<string, string[]> = {
  '@react-navigation/core': ['document'],
  '@react-navigation/elements': ['document'],
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  '@shopify/react-native-skia': [
    ...['SkiaApi', 'SkiaViewApi', '_WORKLET', 'Buffer', 'jest', 'ImageBitmap', 'OffscreenCanvas'],
    ...['HTMLCanvasElement', 'HTMLImageElement', 'HTMLVideoElement'],
    ...['SVGImageElement', 'VideoFrame'],
  ],
  buffer: ['SharedArrayBuffer'],
  'd3-interpolate': ['document', 'DOMMatrix', 'WebKitCSSMatrix'],
  entities: ['Buffer'],
  fflate: ['postMessage', 'Worker'],
  // Undefined on every engine, in branches that the app does not reach.
  'libphonenumber-js': [
    ...['Character', 'CountryCodeSource', 'formatNumber', 'MetadataManager'],
    ...['NON_DIGITS_PATTERN', 'normalizeDigits', 'util'],
  ],
  'mobx-react-lite': ['FinalizationRegistry'],
  papaparse: ['define', 'FileReaderSync'],
  'react-hook-form': ['document', 'FileList', 'HTMLFormElement'],
  'react-native-get-random-values': ['RN$Bridgeless'],
  'use-latest-callback': ['document'],
  'whatwg-fetch': ['define'],
};
