import { resolve } from 'node:path';

/** npm runs scripts in the project root; INIT_CWD is where the user typed the command. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

/** Turns a rejection into one line on standard error and a non-zero exit. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(message.replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  }
}
