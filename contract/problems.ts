export const PROBLEM_CODES = [
  'no_wifi',
  'wifi_no_address',
  'weak_signal',
  'permission_denied',
  'router_not_found',
  'other_router',
  'router_slow',
  'line_down',
  'line_syncing',
  'line_unreadable',
  'line_marginal',
  'cable_break',
  'no_session',
  'login_rejected',
  'account_blocked',
  'captive_portal',
  'no_route',
  'large_transfers_stall',
  'slow_internet',
  'dns_failed',
  'dns_hijacked',
  'dns_slow',
  'outage',
  'status_unreachable',
  'status_slow',
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

export const FIX_IDS = ['reconnect', 'restart_wifi', 'restart_router'] as const;
export type FixId = (typeof FIX_IDS)[number];

/** Instructions that the app links to, besides one named after each problem. */
export const LINKED_INSTRUCTIONS = [
  'line_down_cable',
  'line_down_fibre',
  'line_down_modem',
  'line_down_unknown',
  'modem_lights',
  'router_lights',
  'power_plug_restart',
  'find_router_password',
  'allow_router_access',
  'change_wifi_by_hand',
  'guest_wifi_by_hand',
  'wifi_band_by_hand',
  'wifi_channel_by_hand',
  'phone_settings_by_hand',
  'pair_cordless_phone',
] as const;
export type LinkedInstructionId =
  ProblemCode | (typeof LINKED_INSTRUCTIONS)[number];
