import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { dependencies } from '../../package.json';
import { resolveAppPath } from '../support/appFiles';

function findPackageDirectory(name: string): string {
  const nestedDirectory = resolveAppPath('node_modules', name);
  return existsSync(nestedDirectory) ? nestedDirectory : resolveAppPath('../node_modules', name);
}

function hasNativeCode(name: string): boolean {
  const fileNames = readdirSync(findPackageDirectory(name));
  return fileNames.some((fileName) => fileName === 'android' || fileName.endsWith('.podspec'));
}

async function runCli(args: string[]): Promise<string> {
  const cliPath = join(findPackageDirectory('react-native'), 'cli.js');
  const options = { cwd: resolveAppPath() };
  return (await promisify(execFile)(process.execPath, [cliPath, ...args], options)).stdout;
}

const nativeLibraries = Object.keys(dependencies)
  .filter((name) => name !== 'react-native' && hasNativeCode(name))
  .map((name) => readFileSync(join(findPackageDirectory(name), 'package.json'), 'utf8'))
  .map((json) => JSON.parse(json));

it('links every native library on both platforms', async () => {
  const config = JSON.parse(await runCli(['config']));
  const linkedNames = Object.keys(config.dependencies).filter((name) => {
    const { android, ios } = config.dependencies[name].platforms;
    return android?.packageInstance && ios?.podspecPath;
  });
  expect(linkedNames).toContain('@maplibre/maplibre-react-native');
  expect(linkedNames.sort()).toEqual(nativeLibraries.map(({ name }) => name).sort());
});

it("lists each library's native peers, because only direct dependencies are linked", () => {
  const requiredPeers = nativeLibraries.flatMap(({ peerDependencies, peerDependenciesMeta }) =>
    Object.keys(peerDependencies ?? {}).filter((name) => !peerDependenciesMeta?.[name]?.optional),
  );
  const nativePeers = requiredPeers.filter(hasNativeCode);
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(nativePeers));
});

it.each(['android', 'ios'])("generates every library's interface for %s", async (platform) => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'codegen-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await runCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const outputPaths = await readdir(outputDirectory, { recursive: true });
  const missingSpecNames = nativeLibraries
    .flatMap(({ codegenConfig }) => codegenConfig?.name ?? [])
    .filter((name) => !outputPaths.some((path) => basename(path).startsWith(name)));
  expect(missingSpecNames).toEqual([]);
});
