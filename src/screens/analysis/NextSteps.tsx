import { useNavigation } from '@react-navigation/native';
import type { AnalysisRun } from '../../../contract/analysis';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { Problem } from '../../services/analysis/problems';
import { hasProblem } from '../../services/analysis/readRun';

interface Props {
  run: AnalysisRun;
  problem: Problem | null;
  onCheckAgain(): void;
}

type Step = false | null | { label: string; onPress(): void };

const KINDS = ['filled', 'outlined'] as const;

/** The steps that fit the result, the most promising first and boldest. */
export function NextSteps({ run, problem, onCheckAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysis, router, permissions, device } = useServices();
  const { mutate: perform } = useAction((action: () => Promise<unknown>) =>
    action(),
  );
  const thenCheck = (action: () => Promise<unknown>) => () =>
    perform(() => action().then(onCheckAgain));

  const support = {
    label: t('analysis.actions.support'),
    onPress: () => navigation.navigate('ContactSupport'),
  };
  if (!problem) {
    return <Button kind="outlined" {...support} />;
  }

  const { code, autoFixId: fixId, instructionId, topicId } = problem;
  const { missingPermission } = run.facts;
  const guidedHelp = topicId !== null && {
    label: t('analysis.actions.guidedHelp'),
    onPress: () => navigation.navigate('GuidedHelp', { topicId }),
  };
  const steps: Step[] = [
    problem.needsSupport && support,
    fixId && {
      label: t('analysis.actions.fix'),
      onPress: () => navigation.navigate('Fix', { fixId }),
    },
    // Worth asking before a restart: the phone itself may be at fault.
    fixId && guidedHelp,
    code === 'permission_denied' &&
      missingPermission === 'location' && {
        label: t('analysis.actions.withoutLocation'),
        onPress: thenCheck(permissions.doWithoutLocation),
      },
    code === 'permission_denied' && {
      label: t('analysis.actions.appSettings'),
      onPress: () => perform(device.system.openAppSettings),
    },
    {
      label: t('analysis.actions.instruction'),
      onPress: () => navigation.navigate('Instruction', { instructionId }),
    },
    (code === 'no_wifi' || code === 'router_not_found') && {
      label: t('analysis.actions.wifiSettings'),
      onPress: () => perform(device.system.openWifiSettings),
    },
    hasProblem(run, 'router_not_found') && {
      label: t('analysis.actions.homeWifi'),
      onPress: thenCheck(analysis.confirmHomeWifi),
    },
    hasProblem(run, 'other_router') && {
      label: t('analysis.actions.newRouter'),
      onPress: thenCheck(() => router.find().then(router.adopt)),
    },
    code === 'router_not_found' && {
      label: t('analysis.actions.routerAddress'),
      onPress: () => navigation.navigate('RouterTab'),
    },
    !fixId && guidedHelp,
    !problem.needsSupport && support,
  ];

  return (
    <Column gap={8}>
      {steps
        .filter(step => !!step)
        .map((step, index) => (
          <Button key={step.label} kind={KINDS[index] ?? 'plain'} {...step} />
        ))}
    </Column>
  );
}
