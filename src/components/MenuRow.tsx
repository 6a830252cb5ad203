import { type Tone, usePalette } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Fill, Row } from './Layout';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?(): void;
}

export function MenuRow({ icon, title, subtitle, tone, onPress }: Props) {
  const { secondaryText } = usePalette();
  return (
    <Card compact onPress={onPress}>
      <Row gap={14}>
        <IconCircle name={icon} tone={tone} />
        <Fill>
          <AppText strong>{title}</AppText>
          {subtitle ? (
            <AppText size="small" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
        {onPress && <Icon name="chevron-right" color={secondaryText} />}
      </Row>
    </Card>
  );
}
