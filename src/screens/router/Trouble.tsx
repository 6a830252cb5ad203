import { useNavigation } from '@react-navigation/native';
import type { LinkedInstructionId } from '../../../contract/problems';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextLink } from '../../components/TextLink';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useRouterAction } from '../../hooks/useRouterAction';
import { i18n } from '../../i18n';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';
import { isRouterError } from '../../services/router/errors';

interface Props {
  error: Error | null;
  byHand: LinkedInstructionId;
}

function InstructionLink({ id, label }: { id: string; label: string }) {
  const navigation = useNavigation();
  return (
    <TextLink
      label={label}
      onPress={() => navigation.navigate('Instruction', { instructionId: id })}
    />
  );
}

/** The notice in a long form may be scrolled out of sight. */
export function announceFailure(error: unknown) {
  if (!isRouterError(error, 'cancelled')) {
    showToast(i18n.t('router.access.failed'), 'fault');
  }
}

export function WriteFailure({ error, byHand }: Props) {
  const { t } = useTranslation();
  return error && !isRouterError(error, 'cancelled') ? (
    <Notice tone="fault" text={describeError(error)}>
      {isRouterError(error) && !isRouterError(error, 'last_radio') && (
        <InstructionLink id={byHand} label={t('router.access.byHand')} />
      )}
    </Notice>
  ) : null;
}

/** Why the WiFi settings cannot be shown. It asks for a password only on a tap. */
export function ReadFailure(props: Props & { onRetry(): void }) {
  const { error, byHand, onRetry } = props;
  const { t } = useTranslation();
  const withRouter = useRouterAction();
  const unlock = useAction(async () => {
    await withRouter(client => client.getWifiNetworks());
    onRetry();
  });
  const byHandLink = (
    <InstructionLink id={byHand} label={t('router.access.byHand')} />
  );

  if (isRouterError(error, 'unsupported')) {
    return (
      <>
        <AppText>{t('router.access.unsupported')}</AppText>
        {byHandLink}
      </>
    );
  }
  if (isRouterError(error, 'password_needed')) {
    return (
      <>
        <AppText>{t('router.access.locked')}</AppText>
        <Button
          icon="lock-open-outline"
          label={t('router.access.unlock')}
          busy={unlock.isPending}
          onPress={unlock.mutate}
        />
        <InstructionLink
          id="find_router_password"
          label={t('router.access.findPassword')}
        />
      </>
    );
  }
  return (
    <>
      <Notice tone="fault" text={describeError(error)} />
      <Button kind="outlined" label={t('common.tryAgain')} onPress={onRetry} />
      {byHandLink}
    </>
  );
}
