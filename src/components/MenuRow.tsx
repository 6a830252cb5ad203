import { type Tone, usePalette } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconRow } from './IconRow';
import { Fill } from './Layout';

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
      <IconRow name={icon} tone={tone}>
        <Fill>
          <AppText strong>{title}</AppText>
          {subtitle ? (
            <AppText size="small" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
        {onPress && <Icon name="chevron-right" color={secondaryText} />}
      </IconRow>
    </Card>
  );
}
