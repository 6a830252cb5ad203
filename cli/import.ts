import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { MAX_FILE_BYTES } from '../server/contracts/limits';
import {
  CONTRACTS_PATH,
  importedSchema,
  importRefusalSchema,
} from '../server/contracts/replies';
import { StartError } from '../server/errors';
import { UsageError } from './usage';

const HELP = `Usage: connection-helper import [--change-emails] FILE.csv

Loads contracts into the running server. A file with a problem changes nothing.
  --change-emails  Replace stored e-mail addresses that differ from the file's
Its settings come from the environment:
  SERVER_URL  Required. The server's address
  DESK_TOKEN  Required. Bearer token of the desk API`;

const TRY_AGAIN = 'Importing the file again is harmless.';

function readTarget({ SERVER_URL = '', DESK_TOKEN = '' }: NodeJS.ProcessEnv) {
  const [url, token] = [SERVER_URL.trim(), DESK_TOKEN.trim()];
  const flaws = [];
  if (!url) {
    flaws.push('SERVER_URL is missing.');
  } else if (!/^https?:\/\/[^?#@]+$/i.test(url) || !URL.canParse(url)) {
    flaws.push('SERVER_URL must be an http or https URL with no login.');
  }
  if (!token) {
    flaws.push('DESK_TOKEN is missing.');
  } else if (!/^[!-~]+$/.test(token)) {
    flaws.push('DESK_TOKEN must be ASCII characters with no spaces.');
  }
  if (flaws.length > 0) {
    throw new StartError(flaws.join('\n'));
  }
  return { url: url.replace(/\/+$/, ''), token };
}

async function readWithinLimit(path: string) {
  const bytes = await buffer(
    createReadStream(path, { end: MAX_FILE_BYTES }),
  ).catch((error: Error) => {
    throw new StartError(`Cannot read ${path}: ${error.message}`);
  });
  if (bytes.length > MAX_FILE_BYTES) {
    throw new StartError(
      `${path} is larger than ${MAX_FILE_BYTES / 2 ** 20} MiB. Split it between two contracts.`,
    );
  }
  return bytes;
}

async function send(
  { url, token }: ReturnType<typeof readTarget>,
  body: Buffer,
  changeEmails: boolean,
) {
  const path = `${CONTRACTS_PATH}?changeEmails=${changeEmails}`;
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'text/csv' },
    body,
    redirect: 'error',
  }).catch((error: Error & { cause?: NodeJS.ErrnoException }) => {
    const cause = error.cause?.code ?? error.cause?.message ?? error.message;
    throw new StartError(`No answer from ${url} (${cause}). ${TRY_AGAIN}`);
  });
  const reply: unknown = await response.json().catch(() => null);
  return { status: response.status, reply };
}

function describeFailure(status: number, reply: unknown) {
  if (status === 401) {
    return 'The server does not accept this DESK_TOKEN.';
  }
  if (status === 404 || !importRefusalSchema.isValidSync(reply)) {
    return `Unexpected answer (HTTP ${status}). Check SERVER_URL and any proxy's limits. ${TRY_AGAIN}`;
  }
  const lines = (reply.problems ?? []).map(({ row, column, message }) => {
    const place = [row && `Row ${row}`, column].filter(Boolean).join(', ');
    return place ? `${place}: ${message}` : message;
  });
  return [...lines, reply.message].join('\n');
}

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'change-emails': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(HELP);
    return;
  }
  const [path, ...surplus] = positionals;
  if (!path || surplus.length > 0) {
    throw new UsageError(`Name one file.\n\n${HELP}`);
  }
  const target = readTarget(process.env);
  const { status, reply } = await send(
    target,
    await readWithinLimit(path),
    values['change-emails'],
  );
  if (status !== 200 || !importedSchema.isValidSync(reply)) {
    throw new StartError(describeFailure(status, reply));
  }
  const { added, changed, unchanged, ignoredColumns } = reply;
  if (ignoredColumns.length > 0) {
    const names = ignoredColumns.map(name => JSON.stringify(name));
    console.error(`Ignored columns: ${names.join(', ')}`);
  }
  console.log(
    `Contracts: ${added} added, ${changed} changed, ${unchanged} unchanged.`,
  );
}
