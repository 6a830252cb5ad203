import type { AnalysisRun } from '../../../contract/analysis';
import { fetchOutageStatus, findOutage } from '../outages';
import type { RouterClient } from '../router/types';
import { isLineDown } from './look';
import type { Run } from './run';
import type { Silence } from './types';

const CONNECTION_CHECKS = ['line_sync', 'internet', 'dns'];

/**
 * Why the router is not registered. Null when both other causes are ruled out,
 * so that the settings are to blame.
 */
export async function explainSilence(
  run: Run,
  client: RouterClient | null,
  analysis: AnalysisRun | null | undefined,
): Promise<Silence | null> {
  const [lineDown, status] = await Promise.all([
    isLineDown(run, client),
    fetchOutageStatus(run.api, run.signal).catch(() => null),
  ]);
  const offline = analysis?.checks.some(
    ({ code, result }) => result === 'fail' && CONNECTION_CHECKS.includes(code),
  );
  if (lineDown || offline) {
    return { cause: 'no_internet' };
  }
  const postcode = run.account.current.get()?.postcode ?? null;
  const outage = status && findOutage(status, 'phone', postcode);
  if (!status || outage === 'postcode_needed') {
    return { cause: 'unexplained' };
  }
  return (
    outage && {
      cause: 'phone_outage',
      text: outage.text,
      expectedEndAt: outage.expectedEndAt,
    }
  );
}
