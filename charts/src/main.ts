import { Command } from 'commander';
import path from 'node:path';
import { buildCharts } from './buildCharts';
import { NEW_ZEALAND_REGIONS } from './regions/newZealand';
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

await program
  .parseAsync()
  .catch((error: Error) => program.error(error.message.replace(/\s*\n\s*/g, ' ')));
