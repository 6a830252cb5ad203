import type { LineKind } from '../../../contract/analysis';
import { lookUp, type Outputs, toBoolean, toInteger } from './soap';
import type { LineStatus } from './types';

/** What the router has answered so far. Null stands for a missing answer. */
export interface LineReadings {
  isFritzBox: boolean;
  /** One for each line socket. */
  links: (Outputs | null)[];
  /** One for each connection service. */
  sessions: (Outputs | null)[];
  addOn: Outputs | null;
  dsl: Outputs | null;
  diagnosis: Outputs | null;
}

const LINKS: Record<string, LineStatus['link']> = {
  Up: 'up',
  Down: 'down',
  NoSignal: 'down',
  Initializing: 'syncing',
  EstablishingLink: 'syncing',
};

const KINDS: Record<string, LineKind> = {
  DSL: 'dsl',
  Cable: 'cable',
  Fiber: 'fibre',
  Ethernet: 'modem',
};

const SESSIONS: Record<string, LineStatus['session']> = {
  Connected: 'connected',
  Connecting: 'connecting',
  Authenticating: 'connecting',
  PendingDisconnect: 'disconnected',
  Disconnecting: 'disconnected',
  Disconnected: 'disconnected',
  Unconfigured: 'disconnected',
};

const ERRORS: Record<string, LineStatus['lastError']> = {
  ERROR_AUTHENTICATION_FAILURE: 'login_rejected',
  ERROR_PASSWORD_EXPIRED: 'login_rejected',
  ERROR_ACCOUNT_DISABLED: 'account_blocked',
  ERROR_ACCOUNT_EXPIRED: 'account_blocked',
};

const linkOf = (reply: Outputs | null) =>
  lookUp(LINKS, reply?.PhysicalLinkStatus);
const sessionOf = (reply: Outputs | null) =>
  lookUp(SESSIONS, reply?.ConnectionStatus);
const errorOf = (reply: Outputs | null) =>
  lookUp(ERRORS, reply?.LastConnectionError);

/** Unused services report failure too, so one counts only once all have. */
function bestReply<State>(
  replies: (Outputs | null)[],
  stateOf: (reply: Outputs | null) => State | null,
  ...preferred: State[]
) {
  for (const state of preferred) {
    const reply = replies.find(candidate => stateOf(candidate) === state);
    if (reply) {
      return reply;
    }
  }
  return replies.every(stateOf)
    ? (replies.find(errorOf) ?? replies[0] ?? null)
    : null;
}

function statedKind(readings: LineReadings, common: Outputs | null) {
  const type = readings.addOn?.X_AVM_DE_WANAccessType || common?.WANAccessType;
  const kind = lookUp(KINDS, type?.replace('X_AVM-DE_', ''));
  // miniupnpd, which many makers ship, says "Cable" on every line.
  return kind === 'cable' && !readings.isFritzBox ? null : kind;
}

function positive(text: string | undefined, divisor = 1) {
  const value = toInteger(text);
  return value !== null && value > 0 ? Math.round(value / divisor) : null;
}

function noiseMarginDb(dsl: Outputs) {
  const tenths = [dsl.DownstreamNoiseMargin, dsl.UpstreamNoiseMargin].flatMap(
    text => toInteger(text) ?? [],
  );
  return tenths.length > 0 ? Math.min(...tenths) / 10 : null;
}

function cableBreak(diagnosis: Outputs | null) {
  const state =
    diagnosis?.['X_AVM-DE_DSLDiagnoseState'] ??
    diagnosis?.['X_AVM-DE_DSLDigagnoseState'];
  const metres = toInteger(diagnosis?.['X_AVM-DE_CableNokDistance']) ?? -1;
  return state?.trim() === 'DONE_CABLE_NOK'
    ? { metres: metres < 0 ? null : metres }
    : null;
}

/** Null while the readings do not tell whether the line is up. */
export function interpretLine(readings: LineReadings): LineStatus | null {
  const { dsl, diagnosis } = readings;
  const common = bestReply(readings.links, linkOf, 'up', 'syncing');
  const session = bestReply(
    readings.sessions,
    sessionOf,
    'connected',
    'connecting',
  );
  const stated = statedKind(readings, common);
  const dslLink = lookUp(LINKS, dsl?.LinkStatus);
  const dslActive = toBoolean(diagnosis?.['X_AVM-DE_DSLActive']);

  // An unused DSL socket says "Down" for ever, so that alone proves nothing.
  const dslInUse =
    (stated === 'dsl' || stated === null) &&
    (dslActive ??
      (dslLink === 'up' || (stated === 'dsl' && linkOf(common) !== 'up')));
  const link = (dslInUse ? dslLink : null) ?? linkOf(common);
  if (link === null) {
    return null;
  }
  const replacedByModem = stated === 'dsl' && dslActive === false;
  const synced = dslInUse && dslLink === 'up' ? dsl : null;
  const uptime = toInteger(session?.Uptime) ?? -1;
  return {
    kind: dslInUse ? 'dsl' : replacedByModem ? 'modem' : (stated ?? 'unknown'),
    link,
    session: sessionOf(session) ?? 'unknown',
    lastError: errorOf(session),
    sessionUptimeSeconds:
      sessionOf(session) === 'connected' && uptime >= 0 ? uptime : null,
    noiseMarginDb: synced && noiseMarginDb(synced),
    cableBreak: dslInUse && link !== 'up' ? cableBreak(diagnosis) : null,
    downKbps:
      link === 'up'
        ? (positive(synced?.DownstreamCurrRate) ??
          positive(common?.Layer1DownstreamMaxBitRate, 1000))
        : null,
    upKbps:
      link === 'up'
        ? (positive(synced?.UpstreamCurrRate) ??
          positive(common?.Layer1UpstreamMaxBitRate, 1000))
        : null,
  };
}
