import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AnalysisRun } from '../../../contract/analysis';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressRow } from '../../components/ProgressRow';
import { useAction } from '../../hooks/useAction';
import type { LandlineQuery } from '../../hooks/useLandlineReading';
import { useRouterAction } from '../../hooks/useRouterAction';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';
import type { LandlineReading } from '../../services/landline/types';
import { describeReading } from './describeReading';
import { NumberStates } from './Numbers';
import { SupportButton } from './parts';

interface Props {
  query: LandlineQuery;
  /** A check that still describes the present. */
  run?: AnalysisRun;
  children?: ReactNode;
}

/** The landline as the router reports it now, with the way forward. */
export function ReadingCard({ query, run, children }: Props) {
  const { t } = useTranslation();
  const { reading, error, readAgain } = query;
  const look = reading && describeReading(reading, run);
  return (
    <Card title={t('landline.state.title')}>
      {reading && look ? (
        <>
          <ProgressRow {...look}>
            {(look.state === 'passed' || look.state === 'failed') && (
              <NumberStates numbers={reading.numbers} />
            )}
          </ProgressRow>
          <WayForward reading={reading} readAgain={readAgain} />
        </>
      ) : error ? (
        <>
          <ProgressRow
            state="skipped"
            title={t('landline.state.failed')}
            detail={describeError(error)}
          />
          <Button
            kind="outlined"
            label={t('common.tryAgain')}
            onPress={readAgain}
          />
        </>
      ) : (
        <ProgressRow state="running" title={t('landline.state.reading')} />
      )}
      {children}
    </Card>
  );
}

function WayForward(props: { reading: LandlineReading; readAgain(): void }) {
  const { reading, readAgain } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withRouter = useRouterAction();
  const logIn = useAction(() =>
    withRouter(client => client.getPhoneAccounts()).then(readAgain),
  );
  const openStep = () => navigation.navigate('Landline');

  switch (reading.state) {
    case 'none':
    case 'unfinished':
      return (
        <Button
          kind="outlined"
          label={t(`landline.state.${reading.state}.action`)}
          onPress={openStep}
        />
      );
    case 'settings_lost':
      return (
        <Button label={t('landline.settingsLost.action')} onPress={openStep} />
      );
    case 'not_registered':
      return (
        reading.cause === 'unexplained' && (
          <>
            <Button
              label={t('landline.state.not_registered.action')}
              onPress={openStep}
            />
            <SupportButton kind="outlined" />
          </>
        )
      );
    case 'unreadable': {
      const onPress = {
        router_unreachable: readAgain,
        router_password: logIn.mutate,
        other_router: openStep,
      }[reading.reason];
      return (
        <Button
          kind="outlined"
          label={t(`landline.state.unreadable.actions.${reading.reason}`)}
          busy={logIn.isPending}
          onPress={onPress}
        />
      );
    }
    default:
      return null;
  }
}
