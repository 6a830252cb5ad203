import { useMutation } from '@tanstack/react-query';
import {
  createContext,
  memo,
  type ReactNode,
  useContext,
  useDeferredValue,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { pageStyle } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { type HelpEntry, HelpRow } from './HelpRow';

const SCREENFUL = 7;

interface Props {
  entries: HelpEntry[];
  /** Scrolls above the entries. */
  children: ReactNode;
}

const Latest = createContext<Props>({ entries: [], children: null });

/** A keystroke changes the head and the first rows. The list follows its frame. */
export function TopicList(props: Props) {
  const { entries } = props;
  const settled = useDeferredValue(entries);
  const staysLong = Math.min(entries.length, settled.length) > SCREENFUL;
  return (
    <Latest value={props}>
      <List entries={staysLong ? settled : entries} />
    </Latest>
  );
}

const Head = () => useContext(Latest).children;

function FirstRow({ index }: { index: number }) {
  const entry = useContext(Latest).entries[index];
  return entry === undefined ? null : <HelpRow entry={entry} />;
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
      initialNumToRender={SCREENFUL}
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
const renderEntry = ({ item, index }: { item: HelpEntry; index: number }) =>
  index < SCREENFUL ? <FirstRow index={index} /> : <HelpRow entry={item} />;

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
