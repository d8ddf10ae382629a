// Makes the release bundle of each platform and compiles it to Hermes bytecode, in app/build.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function findPackageDirectory(name) {
  return dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

const appDirectory = dirname(import.meta.dirname);
const cliPath = join(findPackageDirectory('react-native'), 'cli.js');
const hermescPath = join(
  findPackageDirectory('hermes-compiler'),
  'hermesc',
  HERMESC_PATHS[process.platform],
);

function runProgram(path, args) {
  execFileSync(path, args, {
    cwd: appDirectory,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join(appDirectory, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.js');
  mkdirSync(outputDirectory, { recursive: true });
  runProgram(process.execPath, [
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runProgram(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    join(outputDirectory, 'index.hbc'),
    bundlePath,
  ]);
}
