import type { Account } from '../../../contract/account';
import type { Analysis } from '../analysis/analysis';
import { type Api, ApiError } from '../api/api';
import type { Observable } from '../observable';
import type { Device } from '../ports';
import type { RouterAccess } from '../router/access';
import { isRouterError } from '../router/errors';
import type { Storage } from '../storage/storage';
import type { LandlineRecord } from './record';
import type { Secrets } from './secrets';
import type { NumberView, Stage } from './types';

export interface LandlineParts {
  device: Device;
  storage: Storage;
  api: Api;
  router: RouterAccess;
  account: {
    current: Observable<Account | null>;
    call: Api;
    refresh(): Promise<void>;
  };
  analysis: Analysis;
}

/** The router's latest word since the app started. Null when there is none. */
export type Sighting = NumberView[] | 'unreadable' | null;

/** One pass over the provider and the router, for one owner. */
export interface Run extends LandlineParts {
  signal: AbortSignal;
  secrets: Secrets;
  record(): LandlineRecord;
  /** Resolves once the change is durable. */
  save(change: Partial<LandlineRecord>): Promise<void>;
  show(stage: Stage): void;
  saw(sighting: Sighting): void;
}

/** What the customer has just agreed to. It holds for that router alone. */
export interface Consent {
  serial: string;
  move?: boolean;
  replace?: string[];
}

/** Ends a run at a stage that needs the customer. */
export class Halt extends Error {
  constructor(readonly stage: Stage) {
    super(stage.name);
  }
}

export function throwIfStopped({ signal }: Pick<Run, 'signal'>) {
  if (signal.aborted) {
    throw new Halt({ name: 'working', work: 'checking' });
  }
}

export const isOutOfReach = (error: unknown) =>
  isRouterError(error, 'unreachable', 'timeout', 'unconfirmed');

export function stageAfter(error: unknown): Stage {
  if (error instanceof Halt) {
    return error.stage;
  }
  if (error instanceof ApiError && error.kind !== 'refused') {
    return { name: 'provider_unreachable' };
  }
  if (isRouterError(error, 'confirmation_busy', 'confirmation_blocked')) {
    const reason = error.kind === 'confirmation_busy' ? 'busy' : 'blocked';
    return { name: 'not_confirmed', reason };
  }
  return isOutOfReach(error)
    ? { name: 'router_unreachable', byHand: false }
    : { name: 'error', error };
}

export function accountStage(account: Account | null): Stage | null {
  if (!account) {
    return { name: 'sign_in_needed' };
  }
  return account.customerNumber ? null : { name: 'link_needed' };
}
