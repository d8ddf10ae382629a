import swc from '@swc/wasm';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

const BINARY_DIRECTORIES: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};
const PLATFORM = `${process.platform}-${process.arch}`;

/** hermes-engine-cli has no build for Linux on Arm. */
export const CAN_RUN_HERMES = PLATFORM in BINARY_DIRECTORIES;

/**
 * Calls the default export of the TypeScript module at `entryUrl` on Hermes, the phone's engine, as
 * optimized bytecode. `input` and the function's awaited result cross as JSON.
 */
export async function runOnHermes<Output>(entryUrl: URL, input: unknown): Promise<Output> {
  const directory = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const scriptPath = join(directory, 'main.js');
    const bytecodePath = join(directory, 'main.hbc');
    const script = await bundleEntry(fileURLToPath(entryUrl));
    await writeFile(
      scriptPath,
      `var INPUT_JSON = ${JSON.stringify(JSON.stringify(input))};\n${script}`,
    );
    await runBinary('hermesc', ['-O', '-w', '-emit-binary', '-out', bytecodePath, scriptPath]);
    const { stdout } = await runBinary('hermes', [bytecodePath]);
    const result = JSON.parse(stdout) as { output: Output; error?: string };
    if (result.error) throw new Error(`${entryUrl.pathname} failed on Hermes: ${result.error}`);
    return result.output;
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function bundleEntry(entryPath: string): Promise<string> {
  const contents = `
    import runEntry from ${JSON.stringify(entryPath)};
    Promise.resolve(JSON.parse(INPUT_JSON))
      .then(runEntry)
      .then((output) => ({ output }), (error) => ({ error: String(error.stack) }))
      .then((result) => print(JSON.stringify(result)));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: dirname(entryPath) },
    bundle: true,
    write: false,
    target: 'es2020',
  });
  // This Hermes has neither classes nor block scope, which esbuild cannot lower.
  return swc.transformSync(outputFiles[0]!.text, {
    isModule: false,
    // Math.pow, which would replace `**`, refuses a BigInt.
    env: { targets: 'ie 11', exclude: ['transform-exponentiation-operator'] },
  }).code;
}

function runBinary(name: string, args: string[]) {
  const binaryDirectory = BINARY_DIRECTORIES[PLATFORM];
  if (!binaryDirectory) throw new Error(`hermes-engine-cli has no build for ${PLATFORM}`);
  const packageDirectory = dirname(require.resolve('hermes-engine-cli/package.json'));
  const binaryPath = join(packageDirectory, binaryDirectory, name);
  return promisify(execFile)(binaryPath, args, { maxBuffer: Infinity });
}
