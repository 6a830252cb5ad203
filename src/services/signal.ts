export type Rating = 'good' | 'fair' | 'poor';

export function rateSignal(dbm: number): Rating {
  if (dbm >= -60) {
    return 'good';
  }
  return dbm >= -70 ? 'fair' : 'poor';
}
