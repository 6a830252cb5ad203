export const PROBE_PATH = '/probe';
export const PROBE_NONCE = /^[0-9a-f]{16,64}$/;

/** Several full-size packets, yet within TCP's first flight. */
export const PROBE_PADDING = '.'.repeat(8192);

export type ProbeSize = 'small' | 'large';

export const probePath = (nonce: string, size: ProbeSize) =>
  `${PROBE_PATH}?nonce=${nonce}${size === 'large' ? '&size=large' : ''}`;

/** The exact plain-text reply. A portal that mirrors the URL cannot match it. */
export const probeReply = (nonce: string, size: ProbeSize) =>
  `probe ${nonce}\n${size === 'large' ? PROBE_PADDING : ''}`;
