import type { FixId } from '../../../contract/problems';
import type { Clock } from '../ports';
import type { RouterClient } from '../router/types';

export type FixStep = 'order' | 'restart' | 'radios' | 'line' | 'check';

export const FIX_STEPS: Record<FixId, FixStep[]> = {
  reconnect: ['order', 'line', 'check'],
  restart_wifi: ['order', 'radios', 'check'],
  restart_router: ['order', 'restart', 'line', 'check'],
};

export interface FixProgress {
  step: FixStep;
  /** For a step that waits: when it began and when it gives up. */
  wait?: { from: number; until: number };
}

export interface FixContext {
  client: RouterClient;
  clock: Clock;
  signal?: AbortSignal;
  onProgress(progress: FixProgress): void;
}

/** Why a fix was not, or not provably, carried out. */
export type Hitch = 'not_restarted' | 'router_not_back' | 'radio_in_use';
