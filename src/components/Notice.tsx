import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, usePalette, useTints } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Fill, Row } from './Layout';
import { useAnnouncement } from './screenReader';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  fault: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  title?: string;
  text: string;
  /** Standing advice, which is not read out when it appears. */
  quiet?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  title,
  text,
  quiet,
  children,
}: Props) {
  const colors = usePalette()[tone];
  const isNews = !quiet && tone !== 'primary' && tone !== 'neutral';
  useAnnouncement(
    isNews ? [title, text].filter(Boolean).join('. ') : undefined,
  );
  return (
    <Column style={[styles.notice, useTints()[tone]]}>
      <Row top accessible gap={10} role={tone === 'fault' ? 'alert' : 'status'}>
        <Icon name={ICONS[tone]} color={colors.text} size={20} />
        <Fill>
          {title ? (
            <AppText size="small" strong>
              {title}
            </AppText>
          ) : null}
          <AppText size="small">{text}</AppText>
        </Fill>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 12, padding: 14 },
});
