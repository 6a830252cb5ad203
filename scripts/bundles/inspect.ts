import type { Module } from './modules';

export const MAX_BYTECODE_BYTES = 5_000_000;

const NOT_FOR_PHONES = [
  /^(simulator|preview|server|cli|bench|e2e|scripts)\//,
  /^(?!node_modules\/).*(\.(test|spec|web)\.|\b(testing|fixtures?)\/|demo)/i,
  /node_modules\/(react-native-web|react-dom|fastify|fast-check|jest)\//,
];

/** Addresses that modules hold but never call. */
const INERT: { modules: RegExp; hosts: string[] }[] = [
  // XML namespaces.
  {
    modules: /./,
    hosts: ['www.w3.org', 'schemas.xmlsoap.org', 'soap-authentication.org'],
  },
  // NetInfo's default, which src/device/network.ts switches off.
  { modules: /\/netinfo\//, hosts: ['clients3.google.com'] },
  // Links in error messages for developers.
  {
    modules: /^node_modules\//,
    hosts: [
      'github.com',
      'react.dev',
      'reactnavigation.org',
      'react.i18next.com',
      'docs.swmansion.com',
    ],
  },
];

const ADDRESS = /\b(?:https?|wss?):\/\/([\w{}-]+(?:\.[\w{}-]+)+)/gi;

export const hostsIn = (code: string) => [
  ...new Set(
    Array.from(code.matchAll(ADDRESS), ([, host = '']) => host.toLowerCase()),
  ),
];

const isInert = (path: string, host: string) =>
  INERT.some(
    ({ modules, hosts }) => modules.test(path) && hosts.includes(host),
  );

/** Says what keeps a bundle from being released. */
export function bundleProblems(
  modules: Module[],
  bytecodeBytes: number,
  ownHosts: string[],
) {
  const problems = modules.flatMap(({ path, code }) =>
    NOT_FOR_PHONES.some(pattern => pattern.test(path))
      ? `${path} must not reach a phone`
      : hostsIn(code)
          .filter(host => !ownHosts.includes(host) && !isInert(path, host))
          .map(host => `${path} holds the address of ${host}`),
  );
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`${bytecodeBytes} bytes of bytecode is over the 5 MB limit`);
  }
  return problems;
}
