import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { FixId } from '../../contract/problems';
import type { FixProgress } from '../services/fixes/steps';
import { isRouterError } from '../services/router/errors';
import { useRouterAction } from './useRouterAction';
import { useServices } from './useServices';

export function useFix(fixId: FixId) {
  const { fixes } = useServices();
  const withRouter = useRouterAction();
  const [progress, onProgress] = useState<FixProgress>({ step: 'order' });
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);

  const fix = useMutation({
    mutationFn: () => {
      const { signal } = (current.current = new AbortController());
      onProgress({ step: 'order' });
      return withRouter(client =>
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
