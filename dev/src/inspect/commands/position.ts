import { parsePosition } from '@fishing-chart/core/marks/position/parsePosition';
import { Command } from 'commander';
import { printJson } from '../../commandLine';

export default new Command('position')
  .description('Prints the reading of a typed or pasted position.')
  .requiredOption('--text <text>', 'the position as typed')
  .action(({ text }: { text: string }) => {
    const reading = parsePosition(text);
    if ('refusal' in reading) throw new Error(reading.refusal);
    if (reading.doubt !== null) console.error(reading.doubt);
    printJson({ ...reading.position, confirm: reading.doubt !== null });
  });
