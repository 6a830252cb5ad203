import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle, type IconName } from '../../components/Icon';
import { Fill, Row } from '../../components/Layout';
import type { Stage } from '../../services/landline/types';
import type { Tone } from '../../theme';

export type StageProps<Name extends Stage['name']> = Extract<
  Stage,
  { name: Name }
>;

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** Says where the activation stands, above the way forward. */
export function StageCard({ icon, tone, title, text, children }: Props) {
  // Stages change by themselves, which a screen reader would not notice.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Card>
      <Row gap={14}>
        <IconCircle name={icon} tone={tone} />
        <Fill>
          <AppText size="title">{title}</AppText>
        </Fill>
      </Row>
      {text ? <AppText>{text}</AppText> : null}
      {children}
    </Card>
  );
}
