import { useNavigation } from '@react-navigation/native';
import type { AnalysisRun, Check } from '../../../contract/analysis';
import { Card } from '../../components/Card';
import { CheckList } from '../../components/CheckList';
import { TextLink } from '../../components/TextLink';
import { useTranslation } from '../../i18n/useTranslation';
import {
  describeProblem,
  isWorthFollowing,
} from '../../services/analysis/problems';

export function ChecksCard({ run }: { run?: AnalysisRun }) {
  const { t } = useTranslation();
  return (
    <Card title={t('analysis.checksTitle')}>
      <CheckList
        checks={run?.checks ?? []}
        renderExtra={check => run && <ProblemLink check={check} run={run} />}
      />
    </Card>
  );
}

function ProblemLink({ check, run }: { check: Check; run: AnalysisRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = check.problemCode;
  const first = run.checks.find(other => other.problemCode === code);
  if (!code || check !== first || !isWorthFollowing(code, run)) {
    return null;
  }
  const { instructionId } = describeProblem(code, run);
  return (
    <TextLink
      label={t('analysis.actions.instructionFor')}
      onPress={() => navigation.navigate('Instruction', { instructionId })}
    />
  );
}
