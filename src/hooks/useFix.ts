import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { FixId } from '../../contract/problems';
import type { FixProgress } from '../services/fixes/steps';
import { isRouterError } from '../services/router/errors';
import { useRouterWrite } from './useRouterWrite';
import { useServices } from './useServices';

export function useFix(fixId: FixId) {
  const { fixes } = useServices();
  const write = useRouterWrite();
  const [progress, onProgress] = useState<FixProgress>({ step: 'order' });
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);

  const fix = useMutation({
    mutationFn: () => {
      const { signal } = (current.current = new AbortController());
      onProgress({ step: 'order' });
      return write(client =>
        fixes.apply(fixId, { client, signal, onProgress }),
      );
    },
  });

  return {
    start: () => fix.mutate(),
    progress: fix.isPending ? progress : null,
    result: fix.data,
    error: isRouterError(fix.error, 'cancelled') ? null : fix.error,
  };
}
