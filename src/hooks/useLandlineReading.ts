import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useServices } from './useServices';

export type LandlineQuery = ReturnType<typeof useLandlineReading>;

/** Reads anew on each return, and shows no old answer meanwhile. */
export function useLandlineReading(wanted = true) {
  const { landline, device } = useServices();
  const enabled = useIsFocused() && wanted;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['landline', useId()],
    queryFn: () => landline.read(),
    enabled,
    gcTime: 0,
  });
  useEffect(
    () => (enabled ? device.system.onForeground(() => refetch()) : undefined),
    [device, enabled, refetch],
  );
  return {
    reading: isFetching || error ? undefined : data,
    error: isFetching ? null : error,
    readAgain: () => refetch(),
  };
}
