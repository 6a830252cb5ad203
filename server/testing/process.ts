import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { TEST_SETTINGS } from '.';
import { jsonClient } from './client';

/** The real command in a process of its own, with only the given settings. */
export function spawnCommand(args: string[], env: Record<string, string> = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'cli/main.ts', ...args],
    {
      cwd: join(__dirname, '../..'),
      env: { PATH: process.env.PATH, ...env },
      timeout: 600_000,
      killSignal: 'SIGKILL',
    },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

export const spawnServe = (env: Record<string, string>) =>
  spawnCommand(['serve'], {
    PORT: '0',
    DESK_TOKEN: TEST_SETTINGS.deskToken,
    SECRET_KEY: TEST_SETTINGS.secretKey,
    ...env,
  });

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** `serve` in a process that a test can kill. */
export async function startServerProcess(env: Record<string, string>) {
  const { child, output, ended } = spawnServe(env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /Listening on (\S+)\n/.exec(output.stdout)?.[1];
      if (address) {
        child.stdout.off('data', findAddress);
        resolve(address);
      }
    });
    ended.then(({ stderr }) => reject(new Error(stderr)), reject);
  });
  return {
    url,
    child,
    desk: jsonClient(url, {
      Authorization: `Bearer ${TEST_SETTINGS.deskToken}`,
    }),
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}
