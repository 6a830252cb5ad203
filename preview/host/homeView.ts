import type { Home } from '../../simulator/home';
import type { Mailbox } from '../../simulator/mailbox';
import {
  isRunning,
  linkStatus,
  networkNames,
  type RouterState,
  sessionStatus,
} from '../../simulator/router';
import type { HomeView, Light } from '../protocol';
import type { PreviewView } from '../views';
import { LETTERS } from './demoCustomers';
import { telephonyView } from './telephony';

const MAILS_SHOWN = 3;

function light(on: boolean, underWay: boolean): Light {
  if (on) {
    return 'on';
  }
  return underWay ? 'blinking' : 'off';
}

function lightsOf(state: RouterState): HomeView['router']['lights'] {
  const running = isRunning(state);
  const link = linkStatus(state);
  const session = sessionStatus(state);
  const radios = networkNames(state)
    .map(name => state.wifi[name])
    .filter(radio => running && radio.enabled);
  const numbers = running ? Object.values(state.phone.registrations) : [];
  return {
    Power: light(running, true),
    Line: light(link === 'up', link === 'initializing'),
    Internet: light(session === 'Connected', session === 'Connecting'),
    WiFi: light(
      radios.some(radio => radio.upAt === null),
      radios.length > 0,
    ),
    Phone: light(
      numbers.some(number => number.registeredAt !== null),
      numbers.some(number => number.dueAt !== null),
    ),
  };
}

export function viewOf(home: Home, mailbox: Mailbox): PreviewView {
  const { state } = home.router;
  const { settings, network, opened } = home.phone;
  const { ssid, key } = state.wifi[settings.band];
  return {
    ...home.switches,
    faults: home.faults,
    router: {
      kind: state.kind,
      address: home.routerAddress,
      password: state.login.password,
      ssid,
      key,
      lights: lightsOf(state),
      wantsButton: state.secondFactor.request?.state === 'waitingforauth',
    },
    phone: { ...settings, network, opened: opened.get() },
    telephony: telephonyView(state),
    letters: LETTERS,
    mails: mailbox.messages.slice(-MAILS_SHOWN).reverse(),
  };
}
