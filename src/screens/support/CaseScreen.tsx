import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { pageStyle, Screen } from '../../components/Screen';
import {
  useAnnouncement,
  useScreenReader,
} from '../../components/screenReader';
import { useCase } from '../../hooks/useCase';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { replyDraft } from '../../services/support/drafts';
import type { MessageView } from '../../services/support/view';
import { CaseBar, CaseDetails, UndeliveredCase } from './CaseParts';
import { GuestSupport } from './GuestSupport';
import { MessageBubble } from './MessageBubble';
import { ReplyField } from './ReplyField';
import { StaleNotice } from './StaleNotice';

export function CaseScreen({ route }: ScreenProps<'Case'>) {
  const { caseId } = route.params;
  const account = useObserved(useServices().account.current);
  return account?.customerNumber ? (
    <Thread key={`${account.id}/${caseId}`} caseId={caseId} />
  ) : (
    <GuestSupport />
  );
}

function Thread({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const list = useRef<FlatList<MessageView>>(null);
  const thread = useCase(caseId);
  const { shown, messages, failure, fetchedAt, refresh, older } = thread;
  // Screen readers step and scroll the wrong way through an inverted list.
  const screenReader = useScreenReader();
  useAnnouncedReply(messages[0]);
  const stale = <StaleNotice {...{ failure, fetchedAt, refresh }} />;

  if (!shown) {
    return (
      <Screen title={t('support.case.title')}>
        {failure ? (
          stale
        ) : fetchedAt === null ? (
          <Loading text={t('support.list.loading')} />
        ) : (
          <EmptyState
            icon="message-question-outline"
            title={t('support.case.missingTitle')}
            text={t('support.case.missingText')}
          />
        )}
      </Screen>
    );
  }

  const { caseNumber: number, status } = shown;
  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });
  const beforeMessages = thread.hasOlder ? (
    <Button
      kind="plain"
      label={t('support.case.older')}
      busy={older.isPending}
      onPress={older.mutate}
    />
  ) : (
    <CaseDetails shown={shown} />
  );
  const afterMessages =
    number === null ? (
      <UndeliveredCase shown={shown} />
    ) : failure ? (
      stale
    ) : thread.awaitsMessages ? (
      <Loading text={t('support.case.loading')} />
    ) : (
      messages.length === 0 &&
      status !== 'closed' && (
        <Notice tone="good" text={t('support.case.received')} />
      )
    );

  return (
    <Screen
      title={
        number
          ? t('support.case.numbered', { number })
          : t('support.case.title')
      }
      footer={
        status === 'closed' ? (
          <ClosedNote caseId={caseId} topic={shown.topic} />
        ) : (
          <ReplyField caseId={caseId} onSent={showNewest} />
        )
      }
      holdsList
    >
      <CaseBar shown={shown} />
      {/* Inverted, so that it opens at the newest message and draws no more. */}
      <FlatList
        ref={list}
        inverted={!screenReader}
        data={messages}
        keyExtractor={({ from, id }) => `${from}/${id}`}
        renderItem={({ item }) => <MessageBubble {...item} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          pageStyle,
          styles.list,
          !screenReader && styles.inverted,
        ]}
        ListHeaderComponent={
          afterMessages ? (
            <Column style={styles.after}>{afterMessages}</Column>
          ) : null
        }
        ListFooterComponent={beforeMessages}
        onEndReached={() => older.isPending || failure || older.mutate()}
      />
    </Screen>
  );
}

/** Speaks support's newest message, unless it was there on opening. */
function useAnnouncedReply(newest: MessageView | undefined) {
  const [seen] = useState(newest?.id);
  useAnnouncement(
    newest?.from === 'agent' && newest.id !== seen ? newest.body : undefined,
  );
}

/** Support may close a case while the customer is still writing. */
function ClosedNote({ caseId, topic }: { caseId: string; topic: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useServices().support.drafts.read(replyDraft(caseId));
  return (
    <>
      <AppText size="small" tone="secondary" centered>
        {t('support.case.closed')}
      </AppText>
      {draft !== undefined && (
        <AppText size="small" selectable numberOfLines={6}>
          {t('support.message.leftOver', { text: draft })}
        </AppText>
      )}
      <Button
        kind="outlined"
        label={t('support.case.openAnother')}
        onPress={() => navigation.navigate('ContactSupport', { topic })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The list does not measure gaps, so each row brings its own space.
  list: { gap: 0 },
  inverted: { flexGrow: 1, justifyContent: 'flex-end' },
  after: { paddingTop: 12 },
});
