import type { LandlineQuery } from '../../hooks/useLandlineReading';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { recentRun } from '../../services/help/evidence';
import { ReadingCard } from '../landline/ReadingCard';

export function LandlineHelpCard({ query }: { query: LandlineQuery }) {
  const { analysis, device } = useServices();
  const runs = useObserved(analysis.history);
  return (
    <ReadingCard
      query={query}
      run={recentRun({ runs, now: device.clock.now() })}
    />
  );
}
