import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { AnalysisRun } from '../../contract/analysis';
import { useServices } from './useServices';

/**
 * Runs the analysis while the screen is in front. It starts afresh on each
 * return, since the customer has most likely changed something meanwhile.
 */
export function useAnalysisRun() {
  const { analysis, device } = useServices();
  const [state, setState] = useState<{ run?: AnalysisRun; error?: unknown }>(
    {},
  );
  const current = useRef<AbortController>(null);

  const start = useCallback(() => {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    const show = (next: typeof state) => signal.aborted || setState(next);
    show({});
    analysis.run({ signal, onProgress: run => show({ run }) }).then(
      run => run && show({ run }),
      error => show({ error }),
    );
  }, [analysis]);

  useFocusEffect(
    useCallback(() => {
      start();
      const stopListening = device.system.onForeground(start);
      return () => {
        stopListening();
        current.current?.abort();
      };
    }, [device, start]),
  );

  return { ...state, start };
}
