import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { FactRow } from '../../components/FactRow';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { TextLink } from '../../components/TextLink';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import {
  adviceFor,
  hasWeakSignal,
  INSTRUCTION_FOR,
  isFlagged,
} from '../../services/optimize/advice';
import type { RoomMeasurement } from '../../services/optimize/sessions';
import { describeSignal, describeSpeed } from './describeResult';

interface Props {
  measurement: RoomMeasurement;
  all: RoomMeasurement[];
}

export function RoomResult({ measurement, all }: Props) {
  const { t } = useTranslation();
  const { rssiDbm, estimated, band, measuredAt } = measurement;
  return (
    <>
      <FactRow
        label={t('optimize.result.signal')}
        value={describeSignal(measurement)}
      />
      <FactRow
        label={t('optimize.result.speed')}
        value={describeSpeed(measurement)}
      />
      {band && (
        <FactRow
          label={t('optimize.result.band')}
          value={t('optimize.result.ghz', { band })}
        />
      )}
      <FactRow
        label={t('optimize.result.measuredAt')}
        value={formatDateTime(measuredAt)}
      />
      {(estimated || rssiDbm === null) && (
        <AppText size="caption" tone="secondary">
          {t(`optimize.result.${estimated ? 'estimated' : 'bySpeed'}`)}
        </AppText>
      )}
      {isFlagged(measurement) && (
        <RoomAdvice measurement={measurement} all={all} />
      )}
    </>
  );
}

function RoomAdvice({ measurement, all }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = adviceFor(measurement, all);
  const instructionIds = new Set(
    advice.flatMap(id => INSTRUCTION_FOR[id] ?? []),
  );
  const weakness = hasWeakSignal(measurement) ? 'weakSignal' : 'slow';
  return (
    <Notice
      quiet
      tone="warning"
      title={t(`optimize.advice.${weakness}`)}
      text={advice.map(id => t(`optimize.advice.${id}`)).join('\n\n')}
    >
      {instructionIds.size > 0 && (
        <Column gap={0}>
          {[...instructionIds].map(instructionId => (
            <TextLink
              key={instructionId}
              label={t(`optimize.instructions.${instructionId}`)}
              onPress={() =>
                navigation.navigate('Instruction', { instructionId })
              }
            />
          ))}
        </Column>
      )}
    </Notice>
  );
}
