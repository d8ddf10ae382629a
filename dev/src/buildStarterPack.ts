import { buildBasePack } from '@fishing-chart/charts/base/buildBasePack';
import { CATALOGUE_FILE_NAME } from '@fishing-chart/core/api/catalogue';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { resolveUserPath, runCommand } from './commandLine';
import { ROOT_DIRECTORY } from './paths';
import { STARTER_SOURCE } from './practice/starterSource';

const outputDirectory = path.join(ROOT_DIRECTORY, 'app/assets/base-pack');

// Remakes the base pack that ships in the app. A store build passes the directory of real data.
await runCommand(async () => {
  const sourceArgument = process.argv[2];
  const source = sourceArgument
    ? { sourceDirectory: resolveUserPath(sourceArgument) }
    : STARTER_SOURCE;
  const { base } = await buildBasePack({ ...source, outputDirectory });

  const currentNames = Object.values(base?.files ?? {}).map((file) => file.name);
  for (const name of await readdir(outputDirectory)) {
    const isObsolete = name !== CATALOGUE_FILE_NAME && !currentNames.includes(name);
    if (isObsolete) await rm(path.join(outputDirectory, name));
  }
});
