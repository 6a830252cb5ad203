export type RouterFailure =
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'bad_reply'
  | 'busy'
  | 'unsupported'
  | 'refused'
  /** Not an IP address of a home network. Nothing was sent. */
  | 'invalid_address'
  /** Too long, too short, or with a character that the router forbids. */
  | 'invalid_value'
  /** Switching this radio off would leave no WiFi. Nothing was written. */
  | 'last_radio'
  | 'password_needed'
  | 'user_needed'
  | 'wrong_password'
  | 'login_paused'
  /** The read-back showed another value than the one written. */
  | 'not_applied'
  /** The write was sent, but its reply or read-back was lost. */
  | 'unconfirmed'
  | 'confirmation_needed'
  | 'confirmation_busy'
  | 'confirmation_blocked';

const RETRYABLE: RouterFailure[] = [
  'unreachable',
  'timeout',
  'bad_reply',
  'busy',
  'not_applied',
  'unconfirmed',
  'confirmation_busy',
];

export interface RouterFailureDetails {
  faultCode?: number;
  triesLeft?: number;
  pausedUntil?: number;
  userNames?: string[];
}

export class RouterError extends Error {
  constructor(
    readonly kind: RouterFailure,
    readonly details: RouterFailureDetails = {},
  ) {
    super(`Router: ${kind}`);
  }

  /** Whether the same call again can help. */
  get retryable() {
    return RETRYABLE.includes(this.kind);
  }
}

export const isRouterError = (
  error: unknown,
  ...kinds: RouterFailure[]
): error is RouterError =>
  error instanceof RouterError &&
  (kinds.length === 0 || kinds.includes(error.kind));

/** A `catch` handler that turns the named failures, or all, into null. */
export const nullOn =
  (...kinds: RouterFailure[]) =>
  (error: unknown) => {
    if (isRouterError(error, ...kinds)) {
      return null;
    }
    throw error;
  };
