import { useMutation } from '@tanstack/react-query';
import { createContext, memo, type ReactNode, useContext } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { pageStyle } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { type HelpEntry, HelpRow } from './HelpRow';

const HeadContext = createContext<ReactNode>(null);
const Head = () => useContext(HeadContext);

/** The children scroll above the entries, and change without the list rendering. */
export function TopicList(props: {
  entries: HelpEntry[];
  children: ReactNode;
}) {
  return (
    <HeadContext value={props.children}>
      <List entries={props.entries} />
    </HeadContext>
  );
}

const List = memo(({ entries }: { entries: HelpEntry[] }) => {
  const { t } = useTranslation();
  const refresh = useMutation({
    mutationFn: useServices().help.refresh,
    onSuccess: updated =>
      updated || showToast(t('help.refreshFailed'), 'fault'),
  });
  return (
    <FlatList
      data={entries}
      keyExtractor={byPosition}
      renderItem={renderEntry}
      contentContainerStyle={[pageStyle, styles.list]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={1}
      maxToRenderPerBatch={4}
      windowSize={3}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      ListHeaderComponent={Head}
      ListFooterComponent={ContentDate}
    />
  );
});

/** A keystroke then changes the rows' text instead of building new rows. */
const byPosition = (_: HelpEntry, index: number) => String(index);
const renderEntry = ({ item }: { item: HelpEntry }) => <HelpRow entry={item} />;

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
