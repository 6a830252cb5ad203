import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { describeError } from '../../services/describeError';

interface Props {
  /** Goes above the title. */
  top?: ReactNode;
  title: string;
  text: string;
  children: ReactNode;
}

export function StepCard({ top, title, text, children }: Props) {
  return (
    <Card>
      {top}
      <Column gap={4}>
        <AppText size="title">{title}</AppText>
        <AppText size="small" tone="secondary">
          {text}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

export function StepFailure({ error }: { error: Error | null }) {
  return error && <Notice tone="fault" text={describeError(error)} />;
}
