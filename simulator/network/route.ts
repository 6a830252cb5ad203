import { isIP } from 'node:net';
import type { ServerAddresses } from '../../src/config/types';
import type { HttpRequest } from '../../src/services/ports/http';
import type { Impostor } from './impostors';
import {
  canSeeRouter,
  isOnLink,
  namesResolveOverMobile,
  prefersMobile,
  ROUTER_PORT,
  ROUTER_TLS_PORT,
  type Situation,
  vpnBlocksWifi,
  wifiCarriesPackets,
} from './situation';
import { WEBSITE_DOMAIN } from './website';

const MINIUPNPD_PORT = 5000;

export type Carrier = 'wifi' | 'mobile';

export interface Delivery {
  to: 'router' | 'router_tls' | 'server' | 'website' | Impostor;
  carrier: Carrier;
  /** Passes before the request leaves. */
  lookUpMs: number;
  /** The reply arrives no sooner than this after the request has left. */
  delayMs: number;
  largePacketsLost: boolean;
}

/** `refused` fails at once; `silent` hangs until the timeout. */
export type Route = Delivery | 'refused' | 'silent';

export interface RouteContext {
  situation: Situation;
  provider: ServerAddresses;
  boundToWifi: boolean;
  /** The simulated router announces the port that it really listens on. */
  routerTlsPort: number;
}

/** Decides what becomes of a request. It sends nothing and looks up nothing. */
export function route(
  url: URL,
  via: HttpRequest['via'],
  context: RouteContext,
): Route {
  const { situation, boundToWifi } = context;
  if (via === 'wifi' && vpnBlocksWifi(situation)) {
    return 'refused';
  }
  const mayUseMobile = via === 'any' && !boundToWifi;
  const carrier = mayUseMobile && prefersMobile(situation) ? 'mobile' : 'wifi';
  if (carrier === 'wifi' && situation.network === null) {
    return 'refused';
  }
  return isOnLink(situation, url.hostname)
    ? routeLocally(url, carrier, context)
    : routeToProvider(url, carrier, context);
}

function routeLocally(
  url: URL,
  carrier: Carrier,
  { situation, routerTlsPort }: RouteContext,
): Route {
  const { platform, localNetwork } = situation.phone;
  if (platform === 'ios' && localNetwork !== 'granted') {
    return 'refused';
  }
  const leavesTheHome = platform === 'android' && carrier === 'mobile';
  if (
    leavesTheHome ||
    url.hostname !== situation.routerAddress ||
    !canSeeRouter(situation)
  ) {
    return 'silent';
  }
  const secure = url.protocol === 'https:';
  const plainPort =
    situation.router.kind === 'igd_only' ? MINIUPNPD_PORT : ROUTER_PORT;
  const open = secure ? [ROUTER_TLS_PORT, routerTlsPort] : [plainPort];
  if (!open.includes(Number(url.port))) {
    return 'refused';
  }
  const to = secure ? 'router_tls' : 'router';
  return {
    to,
    carrier: 'wifi',
    lookUpMs: 0,
    delayMs: 0,
    largePacketsLost: false,
  };
}

function hostRole(url: URL, provider: ServerAddresses) {
  const [label = ''] = url.hostname.split('.');
  const isAt = (address: string) =>
    new URL(address.replace('{random}', label)).origin === url.origin;
  if (isAt(provider.serverUrl)) {
    return 'server';
  }
  if ([provider.probeUrl, provider.probeAddressUrl].some(isAt)) {
    return 'probe';
  }
  const isWebsite =
    url.protocol === 'https:' && `.${url.host}`.endsWith(`.${WEBSITE_DOMAIN}`);
  return isWebsite ? 'website' : null;
}

function routeToProvider(
  url: URL,
  carrier: Carrier,
  { situation, provider, boundToWifi }: RouteContext,
): Route {
  const { conditions } = situation;
  const role = hostRole(url, provider);
  const onWifi = carrier === 'wifi';
  if (role === null || (onWifi && !conditions.dhcp)) {
    return 'refused';
  }

  const byName = isIP(url.hostname) === 0;
  const asksRouter =
    byName && onWifi && (boundToWifi || !namesResolveOverMobile(situation));
  if (
    (byName && conditions.phoneDnsDead) ||
    (asksRouter && conditions.dns === 'dead') ||
    (onWifi && !wifiCarriesPackets(situation))
  ) {
    return 'silent';
  }

  const deliver = (to: Delivery['to'], workMs = 0): Delivery => ({
    to,
    carrier,
    lookUpMs: asksRouter ? conditions.dnsDelayMs : 0,
    delayMs: Math.max(onWifi ? conditions.upstreamDelayMs : 0, workMs),
    largePacketsLost: onWifi && conditions.largePacketsLost,
  });
  // Whoever answers in the provider's place lacks its certificate.
  const intercept = (by: Impostor) =>
    url.protocol === 'https:' ? 'refused' : deliver(by);

  const { upstream, server } = conditions;
  if (onWifi && upstream !== 'open' && upstream !== 'lost') {
    return intercept(upstream);
  }
  if (asksRouter && conditions.dns === 'hijacked') {
    return intercept('notice_page');
  }
  if (conditions.providerDown) {
    return 'silent';
  }
  if (role === 'probe') {
    return deliver('server');
  }
  if (role === 'website') {
    return deliver('website');
  }
  if (server === 'hang') {
    return 'silent';
  }
  const isStatus = url.pathname === '/status/outage';
  return deliver(server ?? 'server', isStatus ? conditions.statusDelayMs : 0);
}
