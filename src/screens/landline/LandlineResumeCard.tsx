import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { useAction } from '../../hooks/useAction';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { formatDay } from '../../services/landline/day';

export function LandlineResumeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { landline } = useServices();
  const { reminder, status } = useObserved(landline.view);
  const dismiss = useAction(landline.clear);
  if (!reminder) {
    return null;
  }
  const open = () => navigation.navigate('Landline');

  if (reminder.kind === 'porting' && !reminder.due) {
    const date = formatDay(reminder.startsOn);
    return (
      <MenuRow
        icon="calendar-clock"
        tone="neutral"
        title={t('landline.porting.title', { date })}
        subtitle={t('landline.reminder.waiting')}
        onPress={open}
      />
    );
  }
  const kind = reminder.kind === 'porting' ? 'due' : 'unfinished';
  return (
    <Column gap={4}>
      <MenuRow
        icon="phone-plus-outline"
        title={t(`landline.reminder.${kind}.title`)}
        subtitle={t(`landline.reminder.${kind}.text`)}
        onPress={open}
      />
      {status === 'none' && (
        <Button
          kind="plain"
          label={t('landline.reminder.dismiss')}
          onPress={dismiss.mutate}
        />
      )}
    </Column>
  );
}
