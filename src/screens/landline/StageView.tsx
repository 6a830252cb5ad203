import type { ReactElement } from 'react';
import type { LandlineCode } from '../../hooks/useLandlineCode';
import type { LandlineView } from '../../services/landline/types';
import type { LandlineStepProps } from './LandlineStep';
import { ByHand } from './stages/ByHand';
import { CodeEntry } from './stages/CodeEntry';
import { NotConfirmed, PressButton } from './stages/Confirmation';
import {
  AccountNeeded,
  LineDown,
  NoFreeSlot,
  RouterPassword,
  RouterUnreachable,
  RouterUnsuitable,
} from './stages/Preconditions';
import { OnOtherRouter, Porting, ProviderUnreachable } from './stages/Provider';
import { NotRegistered, Registering } from './stages/Registration';
import { OtherSettings, SettingsLost } from './stages/RouterSettings';
import { Done, TestCall } from './stages/TestCall';
import { Failure, Working } from './stages/Working';

interface Props extends LandlineStepProps {
  view: LandlineView;
  code: LandlineCode;
}

export function StageView(props: Props): ReactElement {
  const { view, code, labelSerial, onDone, onSkip } = props;
  const { stage, numbers } = view;
  switch (stage.name) {
    case 'working':
      return <Working {...stage} />;
    case 'sign_in_needed':
    case 'link_needed':
      return <AccountNeeded {...stage} />;
    case 'router_unreachable':
      return <RouterUnreachable {...stage} labelSerial={labelSerial} />;
    case 'router_password':
      return <RouterPassword {...stage} />;
    case 'router_unsuitable':
      return <RouterUnsuitable {...stage} labelSerial={labelSerial} />;
    case 'no_free_slot':
      return <NoFreeSlot {...stage} />;
    case 'line_down':
      return <LineDown />;
    case 'code':
      return <CodeEntry {...stage} code={code} onSkip={onSkip} />;
    case 'provider_unreachable':
      return <ProviderUnreachable />;
    case 'on_other_router':
      return <OnOtherRouter />;
    case 'porting':
      return <Porting {...stage} onSkip={onSkip} />;
    case 'other_settings':
      return <OtherSettings {...stage} />;
    case 'settings_lost':
      return <SettingsLost />;
    case 'press_button':
      return <PressButton {...stage} />;
    case 'not_confirmed':
      return <NotConfirmed {...stage} />;
    case 'by_hand':
      return <ByHand {...stage} />;
    case 'registering':
      return <Registering {...stage} />;
    case 'not_registered':
      return <NotRegistered {...stage} />;
    case 'test_call':
      return <TestCall {...stage} numbers={numbers} />;
    case 'done':
      return <Done {...stage} numbers={numbers} onDone={onDone} />;
    case 'error':
      return <Failure {...stage} />;
  }
}
