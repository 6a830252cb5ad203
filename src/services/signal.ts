export type Rating = 'good' | 'fair' | 'poor';

export function rateSignal(dbm: number): Rating {
  if (dbm >= -60) {
    return 'good';
  }
  return dbm >= -70 ? 'fair' : 'poor';
}

/** Routers report a percentage, and no maker says how it maps to dBm. */
export const estimateDbm = (percent: number) => Math.round(percent / 2 - 100);
