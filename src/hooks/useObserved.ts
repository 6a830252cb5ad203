import { useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

export const useObserved = <T>(source: Observable<T>) =>
  useSyncExternalStore(source.subscribe, source.get);
