import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Promotion } from '../../../contract/promotions';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Layout';
import { RemoteImage } from '../../device/RemoteImage';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { endOf } from '../../services/promotions/promotions';
import { usePalette } from '../../theme';

interface Props {
  promotion: Promotion;
  /** Leaves out the text. */
  banner?: boolean;
}

export function PromotionCard({ promotion, banner }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { primary, secondaryText } = usePalette();
  const copy = useObserved(useServices().promotions.copy);
  const open = () =>
    navigation.navigate('PromotionDetails', { promotionId: promotion.id });
  return (
    <Card onPress={open} style={styles.card}>
      <View style={[styles.frame, { backgroundColor: primary.tint }]}>
        <RemoteImage
          // A picture that failed offline gets another try with each refresh.
          key={copy?.fetchedAt}
          url={promotion.imageUrl}
          style={styles.picture}
          fallback={<Icon name="tag-outline" size={48} color={primary.text} />}
        />
      </View>
      <Row style={styles.words}>
        <Fill gap={banner ? 2 : 6}>
          <AppText size={banner ? 'body' : 'title'} strong={banner}>
            {promotion.title}
          </AppText>
          {!banner && <AppText size="small">{promotion.body}</AppText>}
          <AppText size="small" tone="secondary">
            {t('promotions.validUntil', { date: formatDate(endOf(promotion)) })}
          </AppText>
        </Fill>
        <Icon name="chevron-right" color={secondaryText} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  frame: {
    aspectRatio: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    overflow: 'hidden',
  },
  picture: { width: '100%', height: '100%' },
  words: { paddingHorizontal: 20, paddingVertical: 14 },
});
