import {
  CommonActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { HelpLink, Instruction } from '../../../contract/help/schema';
import { AppText } from '../../components/AppText';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PageHeading } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { SupportContext } from '../../navigation/routes';
import { usePalette } from '../../theme';
import { FeedbackCard } from './FeedbackCard';
import { HelpPicture } from './HelpPicture';

const STEPS_PER_SCREEN = 4;

interface Props {
  instruction: Instruction;
  /** What led here, if guided help did. */
  context?: SupportContext;
}

export function InstructionView({ instruction, context }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeNames = useNavigationState<Record<string, undefined>, string[]>(
    state => state.routeNames,
  );
  const { tint } = usePalette().primary;
  const { id, title, explanation, steps, link } = instruction;

  const contactSupport = (didNotHelp = false) =>
    navigation.navigate('ContactSupport', {
      topic: context?.topic ?? title,
      notes: [
        ...(context?.notes ?? []),
        t(didNotHelp ? 'help.notes.didNotHelp' : 'help.notes.read', { title }),
      ],
    });

  const follow = (screen: HelpLink) =>
    screen === 'ContactSupport'
      ? contactSupport()
      : navigation.dispatch(CommonActions.navigate(screen));

  return (
    <>
      <PageHeading title={title} line={explanation} />
      <Card>
        <Column role="list" gap={20}>
          {steps.map(({ text, imageUrl }, index) => (
            <Column role="listitem" key={index}>
              <Row top>
                <View style={[styles.number, { backgroundColor: tint }]}>
                  <AppText
                    size="small"
                    strong
                    tone="primary"
                    aria-label={t('help.step', { number: index + 1 })}
                  >
                    {index + 1}
                  </AppText>
                </View>
                <AppText style={styles.text}>{text}</AppText>
              </Row>
              <HelpPicture url={imageUrl} />
            </Column>
          ))}
        </Column>
      </Card>
      <BelowFold when={steps.length >= STEPS_PER_SCREEN}>
        {link && routeNames.includes(link) && (
          <Button
            label={t(`help.links.${link}`)}
            onPress={() => follow(link)}
          />
        )}
        <FeedbackCard instructionId={id} onContactSupport={contactSupport} />
      </BelowFold>
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, paddingTop: 2 },
});
