import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import {
  HELP_CATEGORIES,
  type HelpCategory,
  type HelpTopic,
} from '../../../contract/help/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { pageStyle, Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useLandlineReading } from '../../hooks/useLandlineReading';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatDateTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { createTopicSearch } from '../../services/help/search';
import { LandlineHelpCard } from './LandlineHelpCard';

const ICONS: Record<HelpCategory, IconName> = {
  internet: 'web',
  wifi: 'wifi',
  phone: 'phone-outline',
  router: 'router-wireless',
};

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { help } = useServices();
  const { topics, fetchedAt, updatedAt } = useObserved(help.content);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<HelpCategory | null>(null);
  const search = useMemo(() => createTopicSearch(topics), [topics]);
  const showsLandline = category === 'phone' && !query.trim();
  const refresh = useMutation({
    mutationFn: help.refresh,
    onSuccess: updated =>
      updated || showToast(t('help.refreshFailed'), 'fault'),
  });

  const found = search(query, category);
  const sections = query.trim()
    ? [{ key: 'matches', title: t('help.bestMatches'), data: found }]
    : HELP_CATEGORIES.map(key => ({
        key,
        title: t(`help.categories.${key}`),
        data: found.filter(topic => topic.category === key),
      }));

  const filters = (
    <Column>
      <Field
        hideLabel
        label={t('help.search')}
        placeholder={t('help.search')}
        icon="magnify"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        value={query}
        onChangeText={setQuery}
      />
      <Choices
        label={t('help.category')}
        value={category}
        onChange={setCategory}
        options={[null, ...HELP_CATEGORIES].map(value => ({
          value,
          label: t(`help.categories.${value ?? 'all'}`),
        }))}
      />
      {showsLandline && <Landline />}
    </Column>
  );

  const nothingFound = (
    <EmptyState
      icon="magnify"
      title={t('help.noMatch.title')}
      text={t('help.noMatch.text')}
    >
      <Button
        label={t('help.noMatch.showAll')}
        onPress={() => {
          setQuery('');
          setCategory(null);
        }}
      />
      <Button
        kind="outlined"
        label={t('help.contactSupport')}
        onPress={() => navigation.navigate('ContactSupport')}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('help.title')} holdsList>
      <SectionList<HelpTopic, { key: string; title: string }>
        sections={sections.filter(({ data }) => data.length > 0)}
        contentContainerStyle={[pageStyle, styles.list]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={3}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        ListHeaderComponent={filters}
        ListEmptyComponent={nothingFound}
        ListFooterComponent={
          <AppText
            size="caption"
            tone="secondary"
            centered
            style={styles.spaced}
          >
            {fetchedAt
              ? t('help.fetched', { date: formatDateTime(fetchedAt) })
              : t('help.shipped', { date: formatDate(updatedAt) })}
          </AppText>
        }
        renderSectionHeader={({ section }) => (
          <AppText size="title" style={styles.spaced}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => <TopicRow topic={item} />}
      />
    </Screen>
  );
}

/** Apart from the list, which need not render again when the focus changes. */
const Landline = () => <LandlineHelpCard query={useLandlineReading()} />;

const TopicRow = memo(({ topic }: { topic: HelpTopic }) => {
  const navigation = useNavigation();
  return (
    <Column style={styles.row}>
      <MenuRow
        icon={ICONS[topic.category]}
        title={topic.title}
        subtitle={topic.summary}
        onPress={() => navigation.navigate('GuidedHelp', { topicId: topic.id })}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  // A virtualised list does not count gaps when it measures its rows.
  list: { gap: 0 },
  row: { paddingTop: 12 },
  spaced: { paddingTop: 20 },
});
