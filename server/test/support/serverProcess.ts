import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs the server in a process of its own, to measure it from outside or to kill it. */
export async function startServerProcess(databaseUrl: string) {
  const child = fork(new URL('./serverProcessMain.ts', import.meta.url), [databaseUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The server process exited with code ${code}.`)));
  });
  return {
    url,
    async stop() {
      if (child.connected) child.disconnect();
      await exit;
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
