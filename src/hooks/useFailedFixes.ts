import { useObserved } from './useObserved';
import { useServices } from './useServices';

/** Fixes that have left the present problem standing. */
export function useFailedFixes() {
  const { analysis, fixes } = useServices();
  useObserved(analysis.history);
  useObserved(fixes.failures);
  return fixes.failed();
}
