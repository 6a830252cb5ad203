import { parseArgs } from 'node:util';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';
import { untilStopped } from './untilStopped';

const HELP = `Usage: connection-helper serve

Runs the server. Its settings come from the environment:
  DESK_TOKEN    Required. Bearer token of the desk API, 16 characters or more
  SECRET_KEY    Required. 64 hex digits
  HOST          Address to listen on (127.0.0.1)
  PORT          Port to listen on (8080)
  DATABASE_URL  PostgreSQL; without it, an embedded database in DATA_DIR
  DATA_DIR      Folder of the embedded database (data)
  TRUST_PROXY   Addresses or ranges of your reverse proxies (none)
  PUBLIC_URL    The address at which customers reach the server
  SMTP_URL      The provider's mail server
  MAIL_FROM     The sender of sign-in codes

For passkeys, with PUBLIC_URL:
  ANDROID_APP_ID       The app's package name
  ANDROID_CERT_SHA256  Fingerprints of its signing certificates
  IOS_APP_ID           The team id, a dot and the bundle id`;

export async function run(args: string[]) {
  const { values } = parseArgs({
    args,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    console.log(HELP);
    return;
  }
  const server = await startServer(readSettings(process.env));
  const stopped = untilStopped();
  console.log(`Listening on ${server.url}`);
  await stopped;
  await server.close();
}
