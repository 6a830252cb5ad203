import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { useTranslation } from '../../i18n/useTranslation';
import { useLargeText } from '../../theme';

const TILES = [
  { route: 'SetupWizard', icon: 'auto-fix' },
  { route: 'ShareWifi', icon: 'qrcode' },
  { route: 'OptimizeWifi', icon: 'signal' },
] as const;

export function Tiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  return (
    <Card title={t('home.tiles.title')}>
      <Row top gap={8} style={styles.row}>
        {TILES.map(({ route, icon }) => (
          <Tappable
            key={route}
            onPress={() => navigation.navigate(route)}
            style={largeText ? styles.wideTile : styles.tile}
          >
            <IconCircle name={icon} />
            <AppText
              size="small"
              strong
              centered={!largeText}
              style={largeText && styles.wideLabel}
            >
              {t(`home.tiles.${route}`)}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: 72, alignItems: 'center', gap: 8 },
  wideTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  wideLabel: { flex: 1 },
});
