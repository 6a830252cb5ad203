import type { RouterOptions, SimulatedRouter } from './types';

export * from './state';
export type * from './types';

export declare function startRouter(
  options?: RouterOptions,
): Promise<SimulatedRouter>;
