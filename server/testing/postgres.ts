import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { removeFolder } from './storage';

const INSTALLATIONS = '/usr/lib/postgresql';
const execute = promisify(execFile);

function findPrograms() {
  const versions = existsSync(INSTALLATIONS) ? readdirSync(INSTALLATIONS) : [];
  const folder = versions
    .map(version => join(INSTALLATIONS, version, 'bin'))
    .find(bin => existsSync(join(bin, 'initdb')));
  if (!folder) {
    throw new Error('Install the Debian package "postgresql".');
  }
  return folder;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A private PostgreSQL on loopback, in a temporary folder. */
export async function startPostgres() {
  const programs = findPrograms();
  const folder = await mkdtemp(join(tmpdir(), 'test-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) {
    await execute('chown', ['postgres', folder]);
  }

  function run(program: string, ...args: string[]) {
    const file = join(programs, program);
    const all = ['-D', 'data', ...args];
    return isRoot
      ? execute('runuser', ['-u', 'postgres', '--', file, ...all], {
          cwd: folder,
        })
      : execute(file, all, { cwd: folder });
  }
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -F`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-m', 'fast', 'stop');

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Runs a client program, such as pg_dump, of the server's version. */
    tool: (program: string, ...args: string[]) =>
      execute(join(programs, program), args),
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) {
        await stop();
      }
      await removeFolder(folder);
    },
  };
}
