import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

/** Runs the server's ordinary tests once more, on a private PostgreSQL. */
async function main() {
  const postgres = await startPostgres();
  // Ctrl-C ends Jest; this process stays to remove the database.
  process.on('SIGINT', () => {});
  const jest = [
    'run',
    '-s',
    'jest',
    '--',
    '--selectProjects=node',
    '--maxWorkers=2',
    '--testPathPattern=/server/',
  ];
  const { status } = spawnSync('npm', jest, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  await postgres.remove();
  process.exitCode = status ?? 1;
}

void main();
