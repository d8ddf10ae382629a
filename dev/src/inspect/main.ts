import { Command } from 'commander';
import { readdir } from 'node:fs/promises';
import { runCommand } from '../commandLine';

const COMMANDS_URL = new URL('./commands/', import.meta.url);

const program = new Command('inspect').description(
  "Runs the app's own logic on files and prints JSON.",
);

// Each file in commands/ exports one subcommand as its default.
for (const fileName of await readdir(COMMANDS_URL)) {
  const module = (await import(new URL(fileName, COMMANDS_URL).href)) as { default: Command };
  program.addCommand(module.default);
}

await runCommand(() => program.parseAsync());
