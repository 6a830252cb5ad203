import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
import { Loading } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { describeError } from '../../../services/describeError';
import { SupportButton } from '../parts';
import { SettingsList } from '../SettingsList';
import { StageCard, type StageProps } from '../StageCard';

export function ByHand({ reason, notFound }: StageProps<'by_hand'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { landline } = useServices();
  const settings = useQuery({
    queryKey: ['phoneSettings'],
    queryFn: () => landline.readSettings(),
    // The passwords stay in memory only while they are on the screen.
    gcTime: 0,
  });
  const appCanWrite =
    reason !== 'not_configurable' && reason !== 'no_telephony';
  return (
    <StageCard
      icon="keyboard-outline"
      tone={reason === 'refused' ? 'warning' : 'primary'}
      title={t('landline.byHand.title')}
      text={t(`landline.byHand.reason.${reason}`)}
    >
      {notFound && (
        <Notice
          tone="warning"
          text={t('landline.byHand.notFound', { numbers: notFound.join(', ') })}
        />
      )}
      <TextLink
        label={t('landline.byHand.how')}
        onPress={() =>
          navigation.navigate('Instruction', {
            instructionId: 'phone_settings_by_hand',
          })
        }
      />
      {settings.isPending && <Loading text={t('landline.byHand.loading')} />}
      {settings.isLoadingError && (
        <Notice tone="fault" text={describeError(settings.error)}>
          <Button label={t('common.tryAgain')} onPress={settings.refetch} />
        </Notice>
      )}
      {settings.data && <SettingsList {...settings.data} />}
      <Column gap={8}>
        {settings.data && (
          <Button
            label={t('landline.byHand.entered')}
            onPress={landline.confirmEntered}
          />
        )}
        {appCanWrite && (
          <Button
            kind="outlined"
            label={t('landline.byHand.automatically')}
            onPress={landline.setUpAutomatically}
          />
        )}
        <SupportButton kind="plain" />
      </Column>
    </StageCard>
  );
}
