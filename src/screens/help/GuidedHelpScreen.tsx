import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { HelpContent, HelpTopic } from '../../../contract/help/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/screenReader';
import { useGuidedHelp } from '../../hooks/useGuidedHelp';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { useLargeText } from '../../theme';
import { Answers } from './Answers';
import { FixStep } from './FixStep';
import { HelpPicture } from './HelpPicture';
import { InstructionView } from './InstructionView';
import { LandlineHelpCard } from './LandlineHelpCard';
import { MissingHelp } from './MissingHelp';
import { RadiosStep } from './RadiosStep';
import { SkippedQuestions } from './SkippedQuestions';

export function GuidedHelpScreen({ route }: ScreenProps<'GuidedHelp'>) {
  // An update must not change the questions halfway through.
  const [content] = useState(useServices().help.content.get);
  const topic = content.topics.find(({ id }) => id === route.params.topicId);
  return topic ? (
    <GuidedTopic key={topic.id} content={content} topic={topic} />
  ) : (
    <MissingHelp />
  );
}

function GuidedTopic(props: { content: HelpContent; topic: HelpTopic }) {
  const { content, topic } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    node,
    skipped,
    notes,
    checkMayAnswer,
    landlineQuery,
    answer,
    reopen,
    back,
  } = useGuidedHelp(content, topic);
  const largeText = useLargeText();
  useHardwareBack(back);
  useAnnouncement(node.text);

  const instruction =
    node.kind === 'instruction' &&
    content.instructions.find(({ id }) => id === node.instructionId);
  const landlineState = landlineQuery.reading?.state ?? 'none';
  const [otherwise] = node.answers;
  const context = { topic: topic.title, notes };
  const contactSupport = () => navigation.navigate('ContactSupport', context);
  const wayOut = (
    <Button
      kind="plain"
      label={t('help.stillNotWorking')}
      onPress={contactSupport}
    />
  );

  return (
    // The key starts each step at the top, with none of the last one's state.
    <Screen
      key={node.id}
      title={t('help.guided')}
      onBack={back ?? navigation.goBack}
      footer={!largeText && wayOut}
    >
      {skipped.length > 0 && (
        <SkippedQuestions steps={skipped} onReopen={reopen} />
      )}
      <Column gap={4}>
        <AppText size="small" tone="secondary">
          {topic.title}
        </AppText>
        <AppText size={instruction ? 'body' : 'title'}>{node.text}</AppText>
      </Column>
      <HelpPicture url={node.imageUrl} />
      {node.kind === 'question' && (
        <Answers answers={node.answers} onAnswer={answer} />
      )}
      {checkMayAnswer && (
        <Button
          kind="outlined"
          label={t('help.letAppCheck')}
          onPress={() =>
            navigation.navigate('Analysis', undefined, { pop: true })
          }
        />
      )}
      {node.kind === 'fix' && node.fixId && otherwise && (
        <FixStep fixId={node.fixId} otherwise={otherwise} onAnswer={answer} />
      )}
      {node.kind === 'radios' && otherwise && (
        <RadiosStep otherwise={otherwise} onAnswer={answer} />
      )}
      {instruction && (
        <InstructionView instruction={instruction} context={context} />
      )}
      {node.kind === 'support' && (
        <Column>
          <Button
            icon="headset"
            label={t('help.links.ContactSupport')}
            onPress={contactSupport}
          />
          <AppText size="small" tone="secondary" centered>
            {t('help.answersGoAlong')}
          </AppText>
        </Column>
      )}
      {/* Below the answers, so that its late arrival does not move them. */}
      {!back && landlineState !== 'none' && landlineState !== 'unfinished' && (
        <LandlineHelpCard query={landlineQuery} />
      )}
      {topic.category === 'phone' && node.answers.length > 0 && (
        <Notice quiet tone="warning" text={t('help.emergency')} />
      )}
      {largeText && wayOut}
    </Screen>
  );
}

/** Android's back button goes to the previous question, like the header's. */
function useHardwareBack(back: (() => void) | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (back && Platform.OS === 'android') {
        const listener = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            back();
            return true;
          },
        );
        return () => listener.remove();
      }
    }, [back]),
  );
}
