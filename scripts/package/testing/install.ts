import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const CHECKOUT = resolve(__dirname, '../../..');
export const INSTALL_TIMEOUT_MS = 600_000;

export const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, timeout: INSTALL_TIMEOUT_MS });

export async function packInto(folder: string) {
  const { stdout } = await npm(CHECKOUT, 'pack', '--pack-destination', folder);
  return join(folder, stdout.trim().split('\n').at(-1)!);
}

/** Installs into a new project at `folder`, whose command `start` then runs. */
export async function install(source: string, folder: string) {
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await npm(
    folder,
    ...['install', source],
    ...['--prefer-offline', '--engine-strict', '--no-audit'],
  );

  const running: (() => Promise<unknown>)[] = [];
  function start(args: string[], env: Record<string, string> = {}) {
    const child = spawn('node_modules/.bin/connection-helper', args, {
      cwd: folder,
      env: { PATH: process.env.PATH, ...env },
      timeout: 120_000,
      killSignal: 'SIGKILL',
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', chunk => (output.stdout += chunk));
    child.stderr.on('data', chunk => (output.stderr += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const address = () =>
      new Promise<string>((found, failed) => {
        child.stdout.on('data', () => {
          const url = /^(?:Listening on|Open) (\S+)\s/m.exec(output.stdout);
          if (url) {
            found(url[1]!);
          }
        });
        ended.then(({ stderr }) => failed(new Error(stderr)), failed);
      });
    const stop = () => {
      child.kill('SIGINT');
      return ended;
    };
    running.push(stop);
    return { ended, address, stop };
  }

  return {
    folder,
    start,
    stopAll: () => Promise.all(running.splice(0).map(stop => stop())),
  };
}
