import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { provider } from '../../config/provider';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';

export function StartFailedScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.page, { backgroundColor: usePalette().page }]}>
      <EmptyState
        icon="database-alert-outline"
        title={provider.appName}
        text={t('common.startFailed')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: 20 },
});
