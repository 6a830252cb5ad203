import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './useServices';
import { onPossibleMove } from '../services/wifi/joining';

/** Reads anew on each return to the screen, to the app or to a network. */
export function useLiveQuery<Data>(
  queryKey: string[],
  read: (signal: AbortSignal) => Promise<Data>,
  everyMs?: number,
) {
  const { device } = useServices();
  const enabled = useIsFocused();
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => read(signal),
    enabled,
    gcTime: 0,
    refetchInterval: ({ state }) => !state.error && everyMs,
  });
  const { refetch } = query;
  useEffect(
    () => (enabled ? onPossibleMove(device, () => refetch()) : undefined),
    [device, enabled, refetch],
  );
  return query;
}
