import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { AnalysisRun } from '../../../contract/analysis';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { Column, Fill, Row } from '../../components/Layout';
import { OVERALL_LOOK } from '../../components/overallLook';
import { useAnnouncement } from '../../components/screenReader';
import { StatusPill } from '../../components/StatusPill';
import { TextLink } from '../../components/TextLink';
import { useFailedFixes } from '../../hooks/useFailedFixes';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { headlineOf, remarksOn } from '../../services/analysis/headline';
import { describeProblem } from '../../services/analysis/problems';
import { NextSteps } from './NextSteps';
import { PostcodeCard } from './PostcodeCard';

interface Props {
  run: AnalysisRun;
  onCheckAgain(): void;
}

/** One cause, whose side it is on, and the next step. */
export function Summary({ run, onCheckAgain }: Props) {
  const { t } = useTranslation();
  const { account } = useServices();
  const failedFixes = useFailedFixes();
  const [changing, setChanging] = useState(false);
  const asksPostcode = run.facts.postcodeNeeded || changing;
  const contractPostcode = useObserved(account.current)?.postcode;
  const typedPostcode = !contractPostcode && run.facts.postcodeUsed;
  const { icon, tone } = OVERALL_LOOK[run.overall];
  const { title, explanation } = headlineOf(run);
  const problem = run.cause && describeProblem(run.cause, run, failedFixes);
  const overall = t(`analysis.overall.${run.overall}`);

  useAnnouncement(`${overall}. ${title}`);

  return (
    <>
      {asksPostcode && <PostcodeCard onSaved={onCheckAgain} />}
      <Card>
        <Column role="status">
          <IconRow name={icon} tone={tone} size={56}>
            <Fill gap={6}>
              <Row gap={6} style={styles.pills}>
                <StatusPill label={overall} tone={tone} />
                {problem && (
                  <StatusPill
                    label={t(`analysis.side.${problem.side}`)}
                    tone="neutral"
                  />
                )}
              </Row>
              <AppText size="title">{title}</AppText>
            </Fill>
          </IconRow>
          <AppText>{explanation}</AppText>
          {remarksOn(run, problem).map(remark => (
            <AppText key={remark} size="small" tone="secondary">
              {remark}
            </AppText>
          ))}
        </Column>
        {typedPostcode && !changing ? (
          <TextLink
            label={t('analysis.postcode.change', { postcode: typedPostcode })}
            onPress={() => setChanging(true)}
          />
        ) : null}
        <NextSteps run={run} problem={problem} onCheckAgain={onCheckAgain} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ pills: { flexWrap: 'wrap' } });
