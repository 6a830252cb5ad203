import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { TextLink } from '../../components/TextLink';
import { useTranslation } from '../../i18n/useTranslation';
import type { AnsweredStep } from '../../services/help/guide';

interface Props {
  steps: AnsweredStep[];
  onReopen(step: AnsweredStep): void;
}

export function SkippedQuestions({ steps, onReopen }: Props) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const findings = steps.flatMap(step => step.finding ?? []);
  const summary = t('help.skipped.summary', { count: steps.length });
  return (
    <Notice title={findings.join(' ')} text={summary}>
      {expanded ? (
        steps.map(step => (
          <Column key={step.node.id} gap={2}>
            <AppText size="small">{step.node.text}</AppText>
            <AppText size="small" strong>
              {step.answer.label}
            </AppText>
            <TextLink
              label={t('help.skipped.answerMyself')}
              onPress={() => onReopen(step)}
            />
          </Column>
        ))
      ) : (
        <TextLink
          label={t('help.skipped.show')}
          onPress={() => setExpanded(true)}
        />
      )}
    </Notice>
  );
}
