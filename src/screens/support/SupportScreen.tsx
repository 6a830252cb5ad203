import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { HotlineCard } from '../../components/HotlineCard';
import { Column } from '../../components/Layout';
import { PageHeading, pageStyle, Screen } from '../../components/Screen';
import { useCases } from '../../hooks/useCases';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { CaseCard } from './CaseCard';
import { GuestSupport } from './GuestSupport';
import { LoadFailure, StaleNotice } from './StaleNotice';

export function SupportScreen() {
  const account = useObserved(useServices().account.current);
  return account?.customerNumber ? <CaseList /> : <GuestSupport />;
}

function CaseList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cases, fetchedAt, failure, unsentIn, refresh } = useCases();
  const openBlankCase = () =>
    navigation.navigate('ContactSupport', { topic: '' });

  const withoutCases =
    fetchedAt !== null ? (
      <EmptyState
        icon="message-text-outline"
        title={t('support.list.emptyTitle')}
        text={t('support.list.emptyText')}
      >
        <Button label={t('support.list.openFirst')} onPress={openBlankCase} />
      </EmptyState>
    ) : failure ? (
      <LoadFailure
        title={t('support.list.failedTitle')}
        {...{ failure, refresh }}
      />
    ) : (
      <Loading text={t('support.list.loading')} />
    );

  return (
    <Screen
      title={t('support.title')}
      action={{
        icon: 'plus',
        label: t('support.form.title'),
        onPress: openBlankCase,
      }}
      holdsList
    >
      <FlatList
        data={cases}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={[pageStyle, styles.list]}
        refreshing={refresh.busy}
        onRefresh={refresh.start}
        ListHeaderComponent={
          <Column style={styles.header}>
            <PageHeading
              title={t('support.list.heading')}
              line={cases.length > 0 ? t('support.list.line') : undefined}
            />
            {(fetchedAt !== null || cases.length > 0) && (
              <StaleNotice {...{ failure, fetchedAt, refresh }} />
            )}
          </Column>
        }
        ListEmptyComponent={withoutCases}
        ListFooterComponent={HotlineCard}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item }) => (
          <CaseCard {...item} unsent={unsentIn(item.id)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  header: { marginBottom: 8 },
  footer: { marginTop: 8 },
});
