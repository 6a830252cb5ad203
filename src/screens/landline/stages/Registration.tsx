import { Notice } from '../../../components/Notice';
import { formatDateTime } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  AnalysisButton,
  Countdown,
  EmergencyNotice,
  ResumeButton,
  SupportButton,
} from '../parts';
import { StageCard, type StageProps } from '../StageCard';

export function Registering({ deadline }: StageProps<'registering'>) {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="phone-sync-outline"
      title={t('landline.registering.title')}
      text={t('landline.registering.text')}
    >
      <Countdown key={deadline} deadline={deadline} />
    </StageCard>
  );
}

export function NotRegistered(stage: StageProps<'not_registered'>) {
  const { t } = useTranslation();
  return (
    <>
      <StageCard
        icon="phone-off-outline"
        tone="fault"
        title={t('landline.notRegistered.title')}
        text={t(`landline.notRegistered.${stage.cause}`)}
      >
        {stage.cause === 'no_internet' && <AnalysisButton />}
        {stage.cause === 'phone_outage' && (
          <Notice
            title={
              stage.expectedEndAt
                ? t('landline.notRegistered.until', {
                    time: formatDateTime(stage.expectedEndAt),
                  })
                : t('landline.notRegistered.outage')
            }
            text={stage.text}
          />
        )}
        {stage.cause === 'unexplained' && <SupportButton />}
        <ResumeButton kind="outlined" label={t('landline.checkAgain')} />
      </StageCard>
      <EmergencyNotice line="down" />
    </>
  );
}
