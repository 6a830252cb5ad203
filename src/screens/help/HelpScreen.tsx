import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import {
  HELP_CATEGORIES,
  type HelpCategory,
} from '../../../contract/help/schema';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useLandlineReading } from '../../hooks/useLandlineReading';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { createTopicSearch } from '../../services/help/search';
import type { HelpEntry } from './HelpRow';
import { LandlineHelpCard } from './LandlineHelpCard';
import { TopicList } from './TopicList';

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

  function showAll() {
    setQuery('');
    setCategory(null);
  }

  return (
    <TopicList entries={entries}>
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
      {entries.length === 0 && <NothingFound onShowAll={showAll} />}
    </TopicList>
  );
}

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
