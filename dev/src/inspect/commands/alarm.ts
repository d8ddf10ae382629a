import { replayTrace, traceSchema } from '@fishing-chart/core/alarm/replayTrace';
import { Command } from 'commander';
import { printJson, resolveUserPath } from '../../commandLine';
import { readJsonFile } from '../../readJsonFile';

export default new Command('alarm')
  .description('Replays a trace through the anchor watch and prints the onset of each alarm.')
  .argument(
    '<trace>',
    'a JSON file of {anchor, radiusM, endS, fixes: [{atS, lat, lon, accuracyM}]}',
  )
  .action(async (tracePath: string) => {
    printJson(replayTrace(await readJsonFile(resolveUserPath(tracePath), traceSchema, 'a trace')));
  });
