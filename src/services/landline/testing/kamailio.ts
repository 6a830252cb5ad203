import { execFile, spawn, spawnSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { eventually } from '../../../../server/testing/helpers';

const LOOPBACK = '127.0.0.1';
const MODULES = 'kex tm sl pv textops usrloc registrar auth htable ctl';
const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
const execute = (program, args) =>
  promisify(execFile)(program, args, { env, timeout: 20_000 });

const settings = (port, socket) => `#!KAMAILIO
children=1
disable_tcp=yes
auto_aliases=no
dns=no
rev_dns=no
listen=udp:${LOOPBACK}:${port}
${MODULES.split(' ')
  .map(name => `loadmodule "${name}.so"`)
  .join('\n')}
modparam("ctl", "binrpc", "unix:${socket}")
modparam("htable", "htable", "passwords=>size=4;")

request_route {
  if (!is_method("REGISTER")) {
    sl_send_reply("405", "Method Not Allowed");
    exit;
  }
  if (!is_present_hf("Authorization")) {
    www_challenge("landline", "1");
    exit;
  }
  if ($sht(passwords=>$au) == $null || !pv_www_authenticate("landline", "$sht(passwords=>$au)", "0")) {
    sl_send_reply("403", "Forbidden");
    exit;
  }
  save("location");
}
`;

async function freePort() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK), 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** A real SIP registrar on loopback, and sipsak as the router's SIP client. */
export async function startKamailio() {
  for (const program of ['kamailio', 'sipsak']) {
    if (spawnSync(program, ['--version'], { env }).error) {
      throw new Error(`Install the Debian package ${program}.`);
    }
  }
  const folder = await mkdtemp(join(tmpdir(), 'kamailio-'));
  const [file, socket] = [join(folder, 'settings'), join(folder, 'control')];
  const port = await freePort();
  await writeFile(file, settings(port, socket));
  const child = spawn(
    'kamailio',
    ['-DD', '-E', '-f', file, '-Y', folder, '-w', folder],
    { env, stdio: 'ignore' },
  );
  const exited = once(child, 'exit');
  const command = async (...args) =>
    (await execute('kamcmd', ['-s', `unix:${socket}`, ...args])).stdout;
  async function close() {
    child.kill();
    await exited;
    await rm(folder, { recursive: true, force: true });
  }
  await eventually(() => command('core.uptime')).catch(async error => {
    await close();
    throw error;
  });

  return {
    close,
    provision: (user, password) =>
      command('htable.sets', 'passwords', `s:${user}`, `s:${password}`),
    bindings: () => command('ul.dump'),
    /** Whatever registrar the account names, the packets stay on loopback. */
    register: ({ username, password }) =>
      execute('sipsak', [
        ...['-U', '-i', '-x', '600', '-H', LOOPBACK, '-k', LOOPBACK],
        ...['-s', `sip:${username}@${LOOPBACK}:${port}`],
        ...['-C', `sip:${username}@${LOOPBACK}:9`],
        ...['-u', username, '-a', password],
      ]).then(
        () => true,
        () => false,
      ),
  };
}
