import type { Misbehaviour } from './router/state';

export type ServerMisbehaviour =
  Exclude<Misbehaviour, 'broken_xml'> | 'broken_json';

/** How the network around the router behaves. Faults change these. */
export interface Conditions {
  dhcp: boolean;
  routerVisible: boolean;
  /** What becomes of packets past the router. */
  upstream: 'open' | 'lost' | 'portal_redirect' | 'portal_page';
  upstreamDelayMs: number;
  largePacketsLost: boolean;
  dns: 'working' | 'dead' | 'hijacked';
  dnsDelayMs: number;
  /** A private DNS server or VPN on the phone, whichever network it is on. */
  phoneDnsDead: boolean;
  /** Android then lets no app choose its own network. */
  vpnAllowsNoBypass: boolean;
  providerDown: boolean;
  server: ServerMisbehaviour | null;
  statusDelayMs: number;
}

export const HEALTHY: Conditions = {
  dhcp: true,
  routerVisible: true,
  upstream: 'open',
  upstreamDelayMs: 0,
  largePacketsLost: false,
  dns: 'working',
  dnsDelayMs: 0,
  phoneDnsDead: false,
  vpnAllowsNoBypass: false,
  providerDown: false,
  server: null,
  statusDelayMs: 0,
};
