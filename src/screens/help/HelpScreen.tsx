import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  HELP_CATEGORIES,
  type HelpCategory,
} from '../../../contract/help/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Column } from '../../components/Layout';
import { pageStyle, Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useLandlineReading } from '../../hooks/useLandlineReading';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { createTopicSearch } from '../../services/help/search';
import { type HelpEntry, HelpRow } from './HelpRow';
import { LandlineHelpCard } from './LandlineHelpCard';

const SCREENFUL = 7;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')} holdsList>
      <Topics />
    </Screen>
  );
}

function Topics() {
  const { t } = useTranslation();
  const { help } = useServices();
  const { topics } = useObserved(help.content);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<HelpCategory | null>(null);
  const search = useMemo(() => createTopicSearch(topics), [topics]);
  const refresh = useMutation({
    mutationFn: help.refresh,
    onSuccess: updated =>
      updated || showToast(t('help.refreshFailed'), 'fault'),
  });

  const entries = useMemo(() => {
    const found = search(query, category);
    const under = (heading: string, group: HelpEntry[]) =>
      group.length > 0 ? [heading, ...group] : [];
    return query.trim()
      ? under(t('help.bestMatches'), found)
      : HELP_CATEGORIES.flatMap(key =>
          under(
            t(`help.categories.${key}`),
            found.filter(topic => topic.category === key),
          ),
        );
  }, [search, query, category, t]);

  // A keystroke changes the rows in sight. Those below follow its frame.
  const below = useDeferredValue(entries).slice(SCREENFUL, entries.length);

  function showAll() {
    setQuery('');
    setCategory(null);
  }

  return (
    <FlatList
      data={[...entries.slice(0, SCREENFUL), ...below]}
      keyExtractor={byPosition}
      renderItem={renderEntry}
      contentContainerStyle={[pageStyle, styles.list]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={4}
      windowSize={3}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      ListHeaderComponent={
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
          <Categories value={category} onChange={setCategory} />
          {category === 'phone' && !query.trim() && <Landline />}
        </Column>
      }
      ListEmptyComponent={<NothingFound onShowAll={showAll} />}
      ListFooterComponent={ContentDate}
    />
  );
}

/** A keystroke then changes the rows' text instead of building new rows. */
const byPosition = (_: HelpEntry, index: number) => String(index);

const renderEntry = ({ item }: { item: HelpEntry }) => <HelpRow entry={item} />;

const Categories = memo(
  (props: {
    value: HelpCategory | null;
    onChange(value: HelpCategory | null): void;
  }) => {
    const { t } = useTranslation();
    return (
      <Choices
        {...props}
        label={t('help.category')}
        options={[null, ...HELP_CATEGORIES].map(value => ({
          value,
          label: t(`help.categories.${value ?? 'all'}`),
        }))}
      />
    );
  },
);

/** Apart from the list, which need not render again when the focus changes. */
const Landline = () => <LandlineHelpCard query={useLandlineReading()} />;

function NothingFound({ onShowAll }: { onShowAll(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="magnify"
      title={t('help.noMatch.title')}
      text={t('help.noMatch.text')}
    >
      <Button label={t('help.noMatch.showAll')} onPress={onShowAll} />
      <Button
        kind="outlined"
        label={t('help.contactSupport')}
        onPress={() => navigation.navigate('ContactSupport')}
      />
    </EmptyState>
  );
}

const ContentDate = memo(() => {
  const { t } = useTranslation();
  const { fetchedAt, updatedAt } = useObserved(useServices().help.content);
  return (
    <AppText size="caption" tone="secondary" centered style={styles.date}>
      {fetchedAt
        ? t('help.fetched', { date: formatDateTime(fetchedAt) })
        : t('help.shipped', { date: formatDate(updatedAt) })}
    </AppText>
  );
});

const styles = StyleSheet.create({
  // A virtualised list does not count gaps when it measures its rows.
  list: { gap: 0 },
  date: { paddingTop: 20 },
});
