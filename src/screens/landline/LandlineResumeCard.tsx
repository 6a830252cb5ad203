import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDay } from '../../services/landline/day';

export function LandlineResumeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminder } = useObserved(useServices().landline.view);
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
    <MenuRow
      icon="phone-plus-outline"
      title={t(`landline.reminder.${kind}.title`)}
      subtitle={t(`landline.reminder.${kind}.text`)}
      onPress={open}
    />
  );
}
