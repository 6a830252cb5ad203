#!/usr/bin/env node
import { StartError } from '../server/errors';
import { UsageError } from './usage';

interface Command {
  summary: string;
  /** The process ends when `run` settles, with `process.exitCode` if set. */
  load(): Promise<{ run(args: string[]): Promise<unknown> }>;
}

const commands = new Map<string, Command>([
  [
    'demo',
    {
      summary: 'Try the app in a browser, beside a simulated home',
      load: () => import('./demo'),
    },
  ],
  ['serve', { summary: 'Run the server', load: () => import('./serve') }],
  [
    'check',
    {
      summary: "Run the app's connection analysis from this computer",
      load: () => import('./check'),
    },
  ],
  [
    'import',
    {
      summary: 'Load contracts from a CSV file into the running server',
      load: () => import('./import'),
    },
  ],
]);

const USAGE = [
  `Usage: connection-helper <${[...commands.keys()].join('|')}> [options]`,
  '',
  ...[...commands].map(
    ([name, { summary }]) => `  ${name.padEnd(8)}${summary}`,
  ),
  '',
  "Add --help after a command to see that command's options.",
].join('\n');

async function dispatch([name, ...args]: string[]) {
  if (name === '--help' || name === '-h') {
    console.log(USAGE);
    return;
  }
  const command = commands.get(name ?? '');
  if (!command) {
    throw new UsageError(
      name ? `Unknown command "${name}".\n\n${USAGE}` : USAGE,
    );
  }
  await (await command.load()).run(args);
}

function report(error: NodeJS.ErrnoException) {
  const isUsage =
    error instanceof UsageError ||
    String(error.code).startsWith('ERR_PARSE_ARGS_');
  console.error(isUsage || error instanceof StartError ? error.message : error);
  process.exitCode = isUsage ? 2 : 1;
}

/** Exiting at once would cut off output that is still on its way to a pipe. */
function exitWhenWritten() {
  process.stdout.write('', () =>
    process.stderr.write('', () => process.exit()),
  );
}

dispatch(process.argv.slice(2)).catch(report).finally(exitWhenWritten);
