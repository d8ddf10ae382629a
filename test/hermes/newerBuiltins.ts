// The phone's Hermes has these. The command-line build that tests run on predates them.
import { toByteArray } from 'base64-js';

globalThis.atob ??= (text) =>
  Array.from(toByteArray(text), (byte) => String.fromCharCode(byte)).join('');

Array.prototype.at ??= function (index) {
  return this[index < 0 ? this.length + index : index];
};
