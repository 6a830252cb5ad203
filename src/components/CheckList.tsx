import type { ReactNode } from 'react';
import { type Check, CHECK_CODES } from '../../contract/analysis';
import { useTranslation } from '../i18n/useTranslation';
import { Column } from './Layout';
import { ProgressRow, type ProgressState } from './ProgressRow';

interface Props {
  /** Those decided so far, in order. */
  checks: Check[];
  renderExtra?(check: Check): ReactNode;
}

function stateOfCheck({ result, problemCode }: Check): ProgressState {
  if (result === 'pass') {
    return problemCode ? 'warning' : 'passed';
  }
  return result === 'fail' ? 'failed' : 'skipped';
}

export function CheckList({ checks, renderExtra }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap={14}>
      {CHECK_CODES.map((code, index) => {
        const check = checks[index];
        const undecided = index === checks.length ? 'running' : 'waiting';
        return (
          <ProgressRow
            key={code}
            state={check ? stateOfCheck(check) : undecided}
            title={t(`analysis.checks.${code}`)}
            detail={check?.detail}
          >
            {check && renderExtra?.(check)}
          </ProgressRow>
        );
      })}
    </Column>
  );
}
