import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { useTranslation } from '../../../i18n/useTranslation';
import { describeError } from '../../../services/describeError';
import type { Work } from '../../../services/landline/types';
import { usePalette } from '../../../theme';
import { ResumeButton, SupportButton } from '../parts';
import { StageCard, type StageProps } from '../StageCard';

const ICONS: Record<Work, IconName> = {
  checking: 'magnify',
  asking_provider: 'cloud-sync-outline',
  writing: 'router-wireless-settings',
};

export function Working({ work }: StageProps<'working'>) {
  const { t } = useTranslation();
  return (
    <StageCard
      icon={ICONS[work]}
      title={t(`landline.working.${work}.title`)}
      text={t(`landline.working.${work}.text`)}
    >
      <ActivityIndicator aria-hidden color={usePalette().primary.fill} />
    </StageCard>
  );
}

export function Failure({ error }: StageProps<'error'>) {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="alert-circle-outline"
      tone="fault"
      title={t('landline.error')}
      text={describeError(error)}
    >
      <ResumeButton />
      <SupportButton kind="plain" />
    </StageCard>
  );
}
