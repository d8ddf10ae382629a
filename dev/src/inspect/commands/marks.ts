import { checkFileSize } from '@fishing-chart/core/marks/read/markFile';
import { readMarkFile } from '@fishing-chart/core/marks/read/readMarks';
import { Command } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import { printJson, resolveUserPath } from '../../commandLine';

export default new Command('marks')
  .description("Prints the importer's reading of a GPX, KML, KMZ, CSV or text file.")
  .argument('<file>')
  .action(async (fileArgument: string) => {
    const path = resolveUserPath(fileArgument);
    checkFileSize((await stat(path)).size);
    const { marks, unreadable, warnings, cutNotes } = readMarkFile(path, await readFile(path));

    for (const { line, message } of unreadable)
      console.error(`Line ${line} is unreadable: ${message}`);
    for (const { line, message } of [...warnings, ...cutNotes])
      console.error(`Line ${line}: ${message}`);
    printJson(
      marks.map(({ name, position, type, depthM, note }) => ({
        name,
        ...position,
        type,
        depthM,
        note: note || null,
      })),
    );
  });
