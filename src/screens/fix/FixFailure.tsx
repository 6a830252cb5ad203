import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';
import { isRouterError } from '../../services/router/errors';

/** The power plug does what the app could not, and needs no password. */
export function FixFailure(props: { error: Error; onRetry(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error } = props;
  const open = (instructionId: string) => () =>
    navigation.navigate('Instruction', { instructionId });
  return (
    <EmptyState
      icon="power-plug-outline"
      title={t('fixes.notPossible')}
      text={describeError(error)}
    >
      <Button label={t('fixes.byHand')} onPress={open('power_plug_restart')} />
      {isRouterError(error, 'password_needed') && (
        <Button
          kind="outlined"
          label={t('fixes.findPassword')}
          onPress={open('find_router_password')}
        />
      )}
      {!isRouterError(error, 'unsupported', 'refused') && (
        <Button
          kind="plain"
          label={t('common.tryAgain')}
          onPress={props.onRetry}
        />
      )}
    </EmptyState>
  );
}
