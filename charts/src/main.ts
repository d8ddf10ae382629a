import { Command } from 'commander';
import path from 'node:path';
import { buildBasePack } from './base/buildBasePack';
import { buildCharts } from './buildCharts';
import { fetchSources } from './fetch/fetchSources';
import { SERVICE_URLS } from './fetch/serviceUrls';
import { findNewZealandRegion, NEW_ZEALAND_REGIONS } from './regions/newZealand';
import { parseRegionName } from './regions/region';

/** npm runs scripts in the package's directory, and keeps the user's in INIT_CWD. */
function resolvePath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

function reportProgress(message: string): void {
  console.error(message);
}

const program = new Command('charts').description(
  'Fetches chart sources and builds packs from them',
);

program
  .command('fetch')
  .description('download the sources from LINZ and DOC, with the key in LINZ_API_KEY')
  .requiredOption('--out <directory>', 'the source directory', resolvePath)
  .option('--region <id>', "download only one of New Zealand's regions")
  .option('--secondary-ports <url>', "LINZ's table of secondary ports", SERVICE_URLS.secondaryPorts)
  .action(async (options: { out: string; region?: string; secondaryPorts: string }) => {
    const apiKey = process.env.LINZ_API_KEY?.trim();
    if (!apiKey) throw new Error(`Set LINZ_API_KEY to an API key from ${SERVICE_URLS.linz}`);
    await fetchSources({
      apiKey,
      outputDirectory: options.out,
      regions:
        options.region === undefined ? NEW_ZEALAND_REGIONS : [findNewZealandRegion(options.region)],
      urls: { ...SERVICE_URLS, secondaryPorts: options.secondaryPorts },
      nowMs: Date.now(),
      onProgress: reportProgress,
    });
  });

program
  .command('build')
  .description('build region packs and list them in the catalogue')
  .argument('<source...>', 'LINZ exports or S-57 cells, or directories of them')
  .requiredOption('--out <directory>', 'the pack directory', resolvePath)
  .option('--region <name>', "build one region that covers the sources, not New Zealand's regions")
  .option('--credit <text>', "the attribution to show, in place of the producer's")
  .action(async (sources: string[], options: { out: string; region?: string; credit?: string }) => {
    await buildCharts({
      sourcePaths: sources.map(resolvePath),
      outputDirectory: options.out,
      regions: options.region === undefined ? NEW_ZEALAND_REGIONS : parseRegionName(options.region),
      credit: options.credit,
      onProgress: reportProgress,
    });
  });

program
  .command('base')
  .description('build the base pack and list it in the catalogue')
  .argument('<source>', 'a directory with land/, places/, closed-areas/ and tides/', resolvePath)
  .requiredOption('--out <directory>', 'the pack directory', resolvePath)
  .action(async (sourceDirectory: string, options: { out: string }) => {
    await buildBasePack({ sourceDirectory, outputDirectory: options.out });
    reportProgress('Built the base pack');
  });

await program
  .parseAsync()
  .catch((error: Error) => program.error(error.message.replace(/\s*\n\s*/g, ' ')));
