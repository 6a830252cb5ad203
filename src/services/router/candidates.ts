import { parseRouterUrl, type RouterUrl } from './address';
import { FRITZ_IGD_PATH, TR064_PATH } from './description';

const FRITZ_PORT = 49000;
const FRITZ_PATHS = [TR064_PATH, FRITZ_IGD_PATH];

/** Other makers announce theirs by SSDP, which needs raw multicast. */
const IGD_GUESSES = [
  { port: 5000, path: '/rootDesc.xml' },
  { port: 1900, path: '/igd.xml' },
  { port: 49152, path: '/gateway.xml' },
];

const urlsAt = (host: string, places: { port: number; path: string }[]) =>
  places.flatMap(
    ({ port, path }) => parseRouterUrl(`http://${host}:${port}${path}`) ?? [],
  );

export const fritzUrls = (host: string, port = FRITZ_PORT) =>
  urlsAt(
    host,
    FRITZ_PATHS.map(path => ({ port, path })),
  );

export const usualUrls = (host: string) => [
  ...fritzUrls(host),
  ...urlsAt(host, IGD_GUESSES),
];

/** A FRITZ!Box's two descriptions are always asked for together. */
export const withCompanion = (url: RouterUrl) =>
  FRITZ_PATHS.includes(url.path)
    ? FRITZ_PATHS.map(path => ({ ...url, path }))
    : [url];

/** The typed port may be that of a description, or of the router's own pages. */
export function urlsForTyped(url: RouterUrl) {
  const paths = url.path.endsWith('.xml')
    ? [url.path]
    : [TR064_PATH, ...IGD_GUESSES.map(guess => guess.path)];
  return [
    ...paths.flatMap(path => withCompanion({ ...url, path })),
    ...usualUrls(url.host),
  ];
}
