import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { HelpCategory, HelpTopic } from '../../../contract/help/schema';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';

/** A topic, or the heading above some. */
export type HelpEntry = HelpTopic | string;

const ICONS: Record<HelpCategory, IconName> = {
  internet: 'web',
  wifi: 'wifi',
  phone: 'phone-outline',
  router: 'router-wireless',
};

export const HelpRow = memo(({ entry }: { entry: HelpEntry }) => {
  const navigation = useNavigation();
  return typeof entry === 'string' ? (
    <AppText size="title" style={styles.heading}>
      {entry}
    </AppText>
  ) : (
    <MenuRow
      style={styles.topic}
      icon={ICONS[entry.category]}
      title={entry.title}
      subtitle={entry.summary}
      onPress={() => navigation.navigate('GuidedHelp', { topicId: entry.id })}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 20 },
  topic: { marginTop: 12 },
});
