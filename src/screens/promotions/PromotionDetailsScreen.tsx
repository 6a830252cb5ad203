import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { pageStyle, Screen } from '../../components/Screen';
import { InAppBrowser } from '../../device/InAppBrowser';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme';
import { useValidPromotions } from './useValidPromotions';

export function PromotionDetailsScreen({
  navigation,
  route,
}: ScreenProps<'PromotionDetails'>) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().page;
  const promotion = useValidPromotions().find(
    ({ id }) => id === route.params.promotionId,
  );
  const title = t('promotions.details.title');
  const seeAll = () => navigation.popTo('Promotions');

  if (!promotion) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="tag-off-outline"
          title={t('promotions.details.ended')}
          text={t('promotions.details.endedText')}
        >
          <Button label={t('promotions.seeAll')} onPress={seeAll} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      holdsList
      title={title}
      action={{
        icon: 'tag-multiple-outline',
        label: t('promotions.seeAll'),
        onPress: seeAll,
      }}
    >
      <InAppBrowser
        url={promotion.url}
        renderLoading={() => (
          <View style={[styles.fill, { backgroundColor }]}>
            <Loading text={t('promotions.details.loading')} />
          </View>
        )}
        renderError={retry => (
          <ScrollView contentContainerStyle={pageStyle}>
            <EmptyState
              icon="cloud-off-outline"
              title={t('promotions.details.failed')}
              text={t('promotions.details.failedText')}
            >
              {retry && <Button label={t('common.tryAgain')} onPress={retry} />}
            </EmptyState>
          </ScrollView>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
