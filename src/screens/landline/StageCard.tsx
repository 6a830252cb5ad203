import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconRow } from '../../components/IconRow';
import { Fill } from '../../components/Layout';
import { useAnnouncement } from '../../components/screenReader';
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
  useAnnouncement(title);
  return (
    <Card>
      <IconRow name={icon} tone={tone}>
        <Fill>
          <AppText size="title">{title}</AppText>
        </Fill>
      </IconRow>
      {text ? <AppText>{text}</AppText> : null}
      {children}
    </Card>
  );
}
