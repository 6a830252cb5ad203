import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKAGES = {
  '/usr/sbin/miniupnpd': 'miniupnpd-nftables',
  '/usr/sbin/dnsmasq': 'dnsmasq-base',
  '/usr/sbin/nft': 'nftables',
  '/usr/sbin/ip': 'iproute2',
};

// These addresses exist only inside the lab's namespaces, which have no way out.
const ROUTER = '192.168.77.1';
const ROUTER_WAN = '198.51.100.2';
const SERVER = '198.51.100.1';
const NOTICE_HOST = '198.51.100.9';
const CLI = [process.execPath, '--import', 'tsx', 'cli/main.ts'];
const HOSTS = ['phone', 'router', 'provider'];

const MINIUPNPD_SETTINGS = `ext_ifname=wan0
listening_ip=lan0
http_port=5000
ipv6_disable=yes
enable_natpmp=no
uuid=5e1f0000-0000-4000-8000-020000000077
bitrate_up=10000000
bitrate_down=50000000
deny 0-65535 0.0.0.0/0 0-65535
`;

const NOTICE_PAGE = `require('node:http')
  .createServer((_, reply) => reply.end('<h1>Notice</h1>'))
  .listen(8080, '${NOTICE_HOST}')`;

/** A phone, a router and a provider, each in a network namespace of its own. */
export function createNetworkLab() {
  for (const [program, debianPackage] of Object.entries(PACKAGES)) {
    if (!existsSync(program)) {
      throw new Error(`This test needs the Debian package ${debianPackage}.`);
    }
  }
  if (process.getuid() !== 0) {
    throw new Error('This test makes network namespaces, which needs root.');
  }
  const id = randomBytes(3).toString('hex');
  const folder = mkdtempSync(join(tmpdir(), 'network-lab-'));
  const namespace = host => `lab-${id}-${host}`;
  const inside = (host, command) => [
    'netns',
    'exec',
    namespace(host),
    ...command,
  ];
  const run = (host, line, input?) =>
    execFileSync('ip', inside(host, line.split(' ')), {
      input,
      encoding: 'utf8',
    });
  const daemons = new Set();
  let nameServers = [];

  function launch(host, command, env = {}) {
    const child = spawn('ip', inside(host, command), {
      env: { PATH: process.env.PATH, ...env },
      timeout: 300_000,
      killSignal: 'SIGKILL',
    });
    let output = '';
    child.stdout.on('data', chunk => (output += chunk));
    child.stderr.on('data', chunk => (output += chunk));
    const ended = once(child, 'close').then(() => output);
    const stop = () => {
      child.kill('SIGKILL');
      return ended;
    };
    daemons.add(stop);
    return { ended, stop };
  }

  async function serve(host, socket, command, env?) {
    const daemon = launch(host, command, env);
    for (let tries = 0; tries < 400; tries += 1) {
      if (run(host, 'ss -Hlnt').includes(socket)) {
        return daemon;
      }
      await sleep(100);
    }
    throw new Error(`${command[0]} did not listen: ${await daemon.stop()}`);
  }

  const serveDns = (host, address, ...options) =>
    serve(host, `${address}:53`, [
      'dnsmasq',
      ...'-k --conf-file=/dev/null --no-resolv --no-hosts'.split(' '),
      ...'--bind-interfaces --pid-file= --cache-size=0'.split(' '),
      `--listen-address=${address}`,
      ...options,
    ]);

  /** The router's starts afresh too, or it would still wait for lost queries. */
  async function resolveNamesTo(address) {
    await Promise.all(nameServers.map(({ stop }) => stop()));
    nameServers = await Promise.all([
      serveDns('provider', SERVER, `--address=/#/${address}`),
      serveDns('router', ROUTER, `--server=${SERVER}`),
    ]);
  }

  function wire() {
    for (const host of HOSTS) {
      execFileSync('ip', ['netns', 'add', namespace(host)]);
      run(host, 'ip link set lo up');
    }
    for (const [port, host] of [
      ['lan0', 'phone'],
      ['wan0', 'provider'],
    ]) {
      run(
        'router',
        `ip link add ${port} type veth peer name eth0 netns ${namespace(host)}`,
      );
      run('router', `ip link set ${port} up`);
      run(host, 'ip link set eth0 up');
    }
    run('router', `ip address add ${ROUTER}/24 dev lan0`);
    run('router', `ip address add ${ROUTER_WAN}/24 dev wan0`);
    run('router', 'tee /proc/sys/net/ipv4/ip_forward', '1');
    run('phone', 'ip address add 192.168.77.20/24 dev eth0');
    run('phone', `ip route add default via ${ROUTER}`);
    run('provider', `ip address add ${SERVER}/24 dev eth0`);
    run('provider', `ip address add ${NOTICE_HOST}/24 dev eth0`);
    run('provider', `ip route add 192.168.77.0/24 via ${ROUTER_WAN}`);
  }

  return {
    async start() {
      wire();
      writeFileSync(join(folder, 'resolv.conf'), `nameserver ${ROUTER}\n`);
      writeFileSync(join(folder, 'miniupnpd.conf'), MINIUPNPD_SETTINGS);
      await Promise.all([
        resolveNamesTo(SERVER),
        serve('router', ':5000', [
          ...['miniupnpd', '-d', '-f', join(folder, 'miniupnpd.conf')],
          ...['-P', join(folder, 'miniupnpd.pid')],
        ]),
        serve('provider', `${NOTICE_HOST}:8080`, [
          process.execPath,
          '-e',
          NOTICE_PAGE,
        ]),
        serve('provider', `${SERVER}:8080`, [...CLI, 'serve'], {
          HOST: SERVER,
          PORT: '8080',
          PUBLIC_URL: 'http://help.test:8080',
          SMTP_URL: 'smtp://127.0.0.1:2525',
          DATA_DIR: join(folder, 'data'),
          DESK_TOKEN: randomBytes(16).toString('hex'),
          SECRET_KEY: randomBytes(32).toString('hex'),
        }),
      ]);
    },

    /** The real `check` command, on the phone. */
    async check() {
      // `ip netns exec` gives each command its own mounts, so this stays private.
      const withLabDns = 'mount --bind "$0" /etc/resolv.conf && exec "$@"';
      const { ended } = launch('phone', [
        ...['sh', '-c', withLabDns, join(folder, 'resolv.conf')],
        ...[...CLI, 'check', '--json'],
        ...['--router', `http://${ROUTER}:5000/rootDesc.xml`],
        ...['--server', 'http://help.test:8080'],
        ...['--server-address', `http://${SERVER}:8080`],
      ]);
      return JSON.parse(await ended);
    },

    pullLine: () => run('router', 'ip link set wan0 down'),
    hijackNames: () => resolveNamesTo(NOTICE_HOST),
    drop: (host, hook, match) =>
      run(
        host,
        'nft -f -',
        `table inet loss {
          chain lose { type filter hook ${hook} priority 0; ${match} drop; }
        }\n`,
      ),

    async repair() {
      run('router', 'ip link set wan0 up');
      HOSTS.forEach(host => run(host, 'nft flush ruleset'));
      await resolveNamesTo(SERVER);
    },

    async close() {
      await Promise.all([...daemons].map(stop => stop()));
      HOSTS.forEach(host =>
        execFileSync('ip', ['netns', 'delete', namespace(host)]),
      );
      rmSync(folder, { recursive: true });
    },
  };
}
