// Gradle and Xcode run this first in a release build: node checkRelease.mjs android|ios
import { readFileSync } from 'node:fs';
import { findReleaseProblem } from './releaseChecks.mjs';

const settings = JSON.parse(readFileSync(new URL('../app.json', import.meta.url), 'utf8'));
const problem = findReleaseProblem(process.argv[2], settings, process.env);

if (problem) {
  // Xcode lists a line with this prefix among the build's errors.
  console.error(`error: ${problem}`);
  process.exitCode = 1;
}
