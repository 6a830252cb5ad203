import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useServices } from '../../hooks/useServices';

/** Measures one room at a time, and stops when the screen is left. */
export function useMeasuring(sessionId: string) {
  const { measurements } = useServices();
  const running = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => running.current?.abort(), []));
  return useMutation({
    mutationFn(roomId: string) {
      running.current?.abort();
      running.current = new AbortController();
      return measurements.measure(sessionId, roomId, running.current.signal);
    },
  });
}
