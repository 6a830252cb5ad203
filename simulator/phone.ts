import { createObservable } from '../src/services/observable';
import type { Device } from '../src/services/ports';
import type { HttpRequest } from '../src/services/ports/http';
import type { NetworkState } from '../src/services/ports/network';
import { labelOf } from './label';
import { download } from './network/download';
import {
  canSeeRouter,
  isOnLink,
  namesResolveOverMobile,
  ownAddress,
  prefersMobile,
  ROUTER_PORT,
  type Situation,
  vpnBlocksWifi,
} from './network/situation';
import { openSocket } from './network/socket';
import { send } from './network/transport';
import type { Wire } from './network/wire';
import { createPasskeys } from './passkeys';
import { joinedNetwork, type Opened, type PhoneSettings } from './phoneState';

const FREQUENCY_MHZ = { ghz2: 2437, ghz5: 5180, ghz6: 5975, guest: 2437 };
const PHONE_NAMES = {
  android: 'Simulated phone, Android',
  ios: 'Simulated phone, iOS',
};
const ANNOUNCEMENT_MS = 150;
const PROMPT_MS = 1500;

function readNetwork(situation: Situation): NetworkState {
  const { network, phone } = situation;
  const tells = phone.platform === 'android';
  return {
    wifi: network && {
      ...ownAddress(situation),
      signalDbm: tells ? phone.signalDbm : null,
      frequencyMhz: tells ? FREQUENCY_MHZ[network] : null,
    },
    namesResolveOverMobile: namesResolveOverMobile(situation),
  };
}

/** The phone's system, as the app's device ports see it. */
export function createPhone(
  wire: Wire,
  update: (patch: Partial<PhoneSettings>) => void,
) {
  const { look, onChange, clock, closing } = wire;
  const returns = createObservable(0);
  const opened = createObservable<Opened | null>(null);
  const returnToApp = () => returns.set(returns.get() + 1);
  let prompting = false;
  let copied = '';

  /** iOS asks at the first local request, which fails while the prompt is open. */
  async function promptIfFirstLocalRequest({ url }: HttpRequest) {
    const situation = look();
    const { platform, localNetwork } = situation.phone;
    const asks = platform === 'ios' && localNetwork === 'unasked';
    const isLocal =
      URL.canParse(url) && isOnLink(situation, new URL(url).hostname);
    if (asks && isLocal && !prompting) {
      prompting = true;
      await clock.sleep(PROMPT_MS, closing);
      prompting = false;
      if (!closing.aborted && look().phone.localNetwork === 'unasked') {
        update({ localNetwork: 'granted' });
        returnToApp();
      }
    }
  }

  const connection = () => {
    const situation = look();
    const { network, conditions, phone } = situation;
    return [
      network,
      conditions.dhcp,
      phone.platform,
      prefersMobile(situation),
    ].join();
  };

  const ports: Omit<
    Device,
    'keychain' | 'keyValues' | 'clock' | 'randomBytes'
  > = {
    send(request) {
      void promptIfFirstLocalRequest(request);
      return send(wire, request);
    },
    openSocket: request => openSocket(wire, request),
    download: request => download(wire, request),
    share: async text => opened.set({ screen: 'share_sheet', text }),
    passkeys: createPasskeys(() => look().phone),

    network: {
      read: async () => readNetwork(look()),
      async readWifiName() {
        const { network, phone, router } = look();
        const permitted = phone.location === 'granted';
        return network && permitted ? router.wifi[network].ssid : null;
      },
      onChange(listener) {
        let last = connection();
        return onChange(() => {
          const current = connection();
          if (current !== last) {
            last = current;
            listener();
          }
        });
      },
      async whileBoundToWifi(work) {
        const situation = look();
        const { network, phone, conditions } = situation;
        const hasVpn = conditions.phoneDnsDead || vpnBlocksWifi(situation);
        // iOS has no such call, and a VPN forbids it.
        if (!network || phone.platform === 'ios' || hasVpn) {
          return null;
        }
        return wire.whileBoundToWifi(work);
      },
      async browseRouters(onFound, signal) {
        const browsing = AbortSignal.any([signal, closing]);
        await clock.sleep(ANNOUNCEMENT_MS, browsing);
        if (browsing.aborted) {
          return;
        }
        const situation = look();
        const { kind, tr064Enabled } = situation.router;
        if (canSeeRouter(situation) && tr064Enabled && kind !== 'igd_only') {
          onFound({ host: situation.routerAddress, port: ROUTER_PORT });
        }
      },
    },

    async promptToJoin({ ssid, key }) {
      const { phone, router } = look();
      if (phone.joinPrompt !== 'accepted') {
        return phone.joinPrompt;
      }
      const joined = { ssid, key };
      if (joinedNetwork({ ...phone, joined }, router)) {
        update({ joined });
        return 'accepted';
      }
      // Android saves a network without trying it.
      return phone.platform === 'android' ? 'accepted' : 'failed';
    },

    camera: {
      async requestAccess() {
        const { camera } = look().phone;
        if (camera !== 'unasked') {
          return camera;
        }
        update({ camera: 'granted' });
        return 'granted';
      },
    },

    clipboard: {
      async copy(text) {
        copied = text;
      },
    },

    permissions: {
      async isGranted(kind) {
        const { phone } = look();
        const tells = phone.platform === 'android' || kind === 'location';
        return tells ? phone[kind] === 'granted' : null;
      },
      async request(kind) {
        const granted = await ports.permissions.isGranted(kind);
        if (granted === false && look().phone[kind] === 'unasked') {
          update({ [kind]: 'granted' });
          returnToApp();
          return true;
        }
        return granted;
      },
    },

    system: {
      languages: () => ['en-GB'],
      describePhone: () => PHONE_NAMES[look().phone.platform],
      onForeground: returns.subscribe,
      openAppSettings: async () => opened.set({ screen: 'app_settings' }),
      openWifiSettings: async () => opened.set({ screen: 'wifi_settings' }),
      dial: async number => opened.set({ screen: 'dialler', number }),
    },
  };

  return {
    ports,
    opened,
    update,
    /** What the camera is pointed at. */
    get label() {
      return labelOf(look().router);
    },
    get clipboard() {
      return copied;
    },
    /** With the effects of any faults. */
    get settings() {
      return look().phone;
    },
    /** The router's network that the phone is on. */
    get network() {
      return look().network;
    },
    returnToApp() {
      opened.set(null);
      returnToApp();
    },
  };
}
