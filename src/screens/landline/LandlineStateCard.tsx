import type { AnalysisRun } from '../../../contract/analysis';

export function LandlineStateCard(_props: { run: AnalysisRun }) {
  return null;
}
