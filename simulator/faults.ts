import type { OutageNotice } from '../contract/outage';
import type { ProblemCode } from '../contract/problems';
import type { Conditions, ServerMisbehaviour } from './conditions';
import type { PhoneSettings } from './phoneState';
import type {
  Misbehaviour,
  RouterEvent,
  RouterPatch,
  SessionStatus,
} from './router/state';

export const FAULT_GROUPS = [
  'Line',
  'Internet',
  'Names (DNS)',
  'Provider',
  'Phone and WiFi',
  'Router',
  'Bad replies',
] as const;

export interface Fault {
  label: string;
  group: (typeof FAULT_GROUPS)[number];
  /** A function is asked once, when the fault is switched on. */
  router?: RouterPatch | ((now: number, phone: PhoneSettings) => RouterPatch);
  phone?: Partial<PhoneSettings>;
  network?: Partial<Conditions>;
  notice?: Pick<OutageNotice, 'service' | 'postcodes' | 'text'>;
  curedBy?: RouterEvent['type'][];
}

const JUST_IN_TIME_MS = 4500;

const session = (status: SessionStatus, lastError: string): RouterPatch => ({
  session: { status, lastError },
});
const routerThat = (label: string, how: Misbehaviour): Fault => ({
  label: `Router ${label}`,
  group: 'Bad replies',
  router: { faults: { soap: how } },
});
const serverThat = (label: string, how: ServerMisbehaviour): Fault => ({
  label: `Server ${label}`,
  group: 'Bad replies',
  network: { server: how },
});

/** Where two faults set the same thing, the earlier one wins. */
// prettier-ignore
const table = {
  line_down: { group: 'Line', label: 'Pull the line', router: { link: 'down' } },
  cable_break: { group: 'Line', label: 'Cable broken 120 m away (DSL)', router: { link: 'down', cableBreakMetres: 120 } },
  line_syncing: { group: 'Line', label: 'Line keeps syncing', router: { link: 'initializing' } },
  line_marginal: { group: 'Line', label: 'Noisy line (DSL)', router: { noiseMarginDb: 2 } },
  modem_line_cut: { group: 'Line', label: 'Line cut behind a modem', router: { kind: 'modem', ...session('Connecting', 'ERROR_NONE') } },
  recent_drop: { group: 'Line', label: 'Dropped 4 minutes ago', router: now => ({ session: { since: now - 240_000 } }), curedBy: ['reconnected', 'restarted'] },

  account_blocked: { group: 'Internet', label: 'Account disabled', router: session('Disconnected', 'ERROR_ACCOUNT_DISABLED') },
  login_rejected: { group: 'Internet', label: 'Provider refuses the login', router: session('Disconnected', 'ERROR_AUTHENTICATION_FAILURE') },
  no_session: { group: 'Internet', label: 'Synced, but given no address', router: session('Disconnected', 'ERROR_IP_CONFIGURATION'), curedBy: ['reconnected', 'restarted'] },
  old_login_error: { group: 'Internet', label: 'Old login error, session live', router: { session: { lastError: 'ERROR_AUTHENTICATION_FAILURE' } } },
  no_route: { group: 'Internet', label: 'All packets lost', network: { upstream: 'lost' } },
  captive_portal: { group: 'Internet', label: 'Portal redirects', network: { upstream: 'portal_redirect' } },
  portal_page: { group: 'Internet', label: 'Portal shows its own page', network: { upstream: 'portal_page' } },
  large_transfers_stall: { group: 'Internet', label: 'Large packets lost', network: { largePacketsLost: true } },
  slow_internet: { group: 'Internet', label: 'Replies take 4.5 s', network: { upstreamDelayMs: JUST_IN_TIME_MS } },

  dns_failed: { group: 'Names (DNS)', label: 'Router’s DNS is dead', network: { dns: 'dead' }, curedBy: ['restarted'] },
  dns_slow: { group: 'Names (DNS)', label: 'Look-ups take 1.5 s', network: { dnsDelayMs: 1500 }, curedBy: ['restarted'] },
  dns_hijacked: { group: 'Names (DNS)', label: 'Names lead to a notice page', network: { dns: 'hijacked' } },
  phone_dns: { group: 'Names (DNS)', label: 'Phone’s private DNS or VPN', network: { phoneDnsDead: true } },

  outage: { group: 'Provider', label: 'Outage everywhere', notice: { service: 'internet', postcodes: [], text: 'A fault in our network is interrupting the internet. We are working on it.' } },
  local_outage: { group: 'Provider', label: 'Outage in postcode 10115', notice: { service: 'internet', postcodes: ['10115'], text: 'Roadworks have damaged a cable. The repair is under way.' } },
  phone_outage: { group: 'Provider', label: 'Landline outage', notice: { service: 'phone', postcodes: [], text: 'Landline calls are not possible at the moment.' } },
  status_unreachable: { group: 'Provider', label: 'Status service is silent', network: { statusDelayMs: Infinity } },
  status_slow: { group: 'Provider', label: 'Status service takes 4.5 s', network: { statusDelayMs: JUST_IN_TIME_MS } },
  provider_down: { group: 'Provider', label: 'Server and probe host silent', network: { providerDown: true } },

  no_wifi: { group: 'Phone and WiFi', label: 'WiFi off on the phone', phone: { wifiOn: false } },
  wifi_no_address: { group: 'Phone and WiFi', label: 'Self-assigned address', network: { dhcp: false } },
  weak_signal: { group: 'Phone and WiFi', label: 'Weak signal', phone: { signalDbm: -78 } },
  permission_denied: { group: 'Phone and WiFi', label: 'Local network denied', phone: { localNetwork: 'denied' } },
  vpn_blocks_wifi: { group: 'Phone and WiFi', label: 'VPN blocks WiFi-only requests (Android)', network: { vpnAllowsNoBypass: true } },
  band_off: { group: 'Phone and WiFi', label: 'The other band is off', router: (_now, phone) => ({ wifi: { [phone.band === 'ghz2' ? 'ghz5' : 'ghz2']: { enabled: false } } }) },

  router_not_found: { group: 'Router', label: 'Router cannot be found', network: { routerVisible: false } },
  other_router: { group: 'Router', label: 'Not the saved router', router: { serial: '02005E1000FF' } },
  router_slow: { group: 'Router', label: 'Router takes 2.2 s a reply', router: { faults: { replyDelayMs: 2200 } }, curedBy: ['restarted'] },
  line_unreadable: { group: 'Router', label: 'Router withholds its status', router: { faults: { statusActions: true } } },

  router_hangs: routerThat('hangs', 'hang'),
  server_hangs: serverThat('hangs', 'hang'),
  router_drops: routerThat('drops requests', 'drop'),
  server_drops: serverThat('drops requests', 'drop'),
  router_html: routerThat('sends HTML', 'html'),
  server_html: serverThat('sends HTML', 'html'),
  router_broken_xml: routerThat('sends broken XML', 'broken_xml'),
  server_broken_json: serverThat('sends broken JSON', 'broken_json'),
  router_wrong_shape: routerThat('sends the wrong shape', 'wrong_shape'),
  server_wrong_shape: serverThat('sends the wrong shape', 'wrong_shape'),
  router_oversized: routerThat('sends over 1 MB', 'oversized'),
  server_oversized: serverThat('sends over 1 MB', 'oversized'),
} satisfies Record<ProblemCode, Fault> & Record<string, Fault>;

export type FaultId = keyof typeof table;
export const FAULTS: Record<FaultId, Fault> = table;
export const FAULT_IDS = Object.keys(table) as FaultId[];
