import type { ProbeSize } from '../../../contract/probe';
import type { ServerAddresses } from '../../config/types';
import type { Api } from '../api/api';
import type { AppPermissions } from '../appPermissions';
import { fetchOutageStatus } from '../outages';
import type { Device } from '../ports';
import type { WifiLink } from '../ports/network';
import type { RouterAccess } from '../router/access';
import type { RouterClient } from '../router/types';
import { estimateDbm } from '../signal';
import type { HomeWifi } from './homeWifi';
import { isSelfAssigned, type Observations, type Timed } from './observations';
import { probeServer } from './probeServer';

export interface ObserverParts {
  device: Pick<
    Device,
    'send' | 'network' | 'permissions' | 'clock' | 'randomBytes'
  >;
  addresses: ServerAddresses;
  api: Api;
  router: Pick<RouterAccess, 'discover'>;
  permissions: Pick<AppPermissions, 'findMissing'>;
  homeWifi: Pick<HomeWifi, 'matches'>;
}

/** How long the signal estimate may lag behind the line status. */
const ESTIMATE_GRACE_MS = 500;

type Probed = Required<Omit<Observations, 'postcode'>>;

/** Starts every probe as early as it can, and reports each as it ends. */
export async function observe(
  { device, addresses, api, router, permissions, homeWifi }: ObserverParts,
  report: (observation: Partial<Probed>) => void,
  signal: AbortSignal,
) {
  const { clock, network } = device;

  async function timed<T>(probe: () => Promise<T>): Promise<Timed<T>> {
    const start = clock.elapsed();
    const value = await probe();
    return { value, durationMs: clock.elapsed() - start };
  }

  const askServer = (url: string, size: ProbeSize) =>
    timed(() => probeServer(device, url, size, signal));

  async function observeStatus() {
    const status = await timed(() =>
      fetchOutageStatus(api, signal).then(
        reply => ({ ...reply, at: clock.now() }),
        () => 'unreachable' as const,
      ),
    );
    report({ status });
  }

  const estimateSignal = (client: RouterClient) =>
    client.getPhoneSignal(signal).then(
      percent => (percent === null ? null : estimateDbm(percent)),
      () => null,
    );

  async function observeRouter(wifi: WifiLink) {
    const discovery = await timed(() => router.discover(wifi, signal));
    const { client, isOther, probablyDenied } = discovery.value;
    if (!client) {
      const denied =
        probablyDenied &&
        (await device.permissions.isGranted('localNetwork')) === null;
      const value = denied ? 'probably_denied' : 'not_found';
      return report({ router: { ...discovery, value } });
    }
    const line = timed(() =>
      client.getLineStatus(signal).catch(() => 'unreadable' as const),
    );
    const estimate = wifi.signalDbm === null ? estimateSignal(client) : null;
    const { model, firmware } = client.identity;
    const value = {
      model,
      firmware,
      configurable: client.configurable,
      isOther,
    };
    report({ router: { ...discovery, value } });
    const lineSeen = await line;
    const estimatedSignalDbm = await (estimate &&
      Promise.race([
        estimate,
        clock.sleep(ESTIMATE_GRACE_MS, signal).then(() => null),
      ]));
    report({ line: lineSeen, estimatedSignalDbm });
  }

  async function askByName(overMobile: boolean, status: Promise<void>) {
    const ask = () => askServer(addresses.probeUrl, 'small');
    if (!overMobile) {
      return ask();
    }
    // Binding takes the whole app off mobile data, which the status call needs.
    await status;
    const bound = signal.aborted ? null : await network.whileBoundToWifi(ask);
    return bound ?? ({ value: 'not_run', durationMs: 0 } as const);
  }

  async function observeInternet(overMobile: boolean, status: Promise<void>) {
    const small = askServer(addresses.probeAddressUrl, 'small');
    const large = askServer(addresses.probeAddressUrl, 'large');
    const named = askByName(overMobile, status);
    async function observeLarge() {
      if ((await small).value === 'echoed') {
        report({ large: await large });
      } else if ((await named).value === 'echoed') {
        report({ large: await askServer(addresses.probeUrl, 'large') });
      }
    }
    await Promise.all([
      small.then(byAddress => report({ byAddress })),
      named.then(byName => report({ byName })),
      observeLarge(),
    ]);
  }

  async function observeHome(status: Promise<void>) {
    const state = await timed(() => network.read());
    const { wifi, namesResolveOverMobile } = state.value;
    const usable = wifi !== null && !isSelfAssigned(wifi);
    const missingPermission = usable ? await permissions.findMissing() : null;
    const onConfirmedHomeWifi = usable && (await homeWifi.matches(wifi));
    const probes = usable
      ? [
          missingPermission ? null : observeRouter(wifi),
          observeInternet(namesResolveOverMobile, status),
        ]
      : [];
    const value = { wifi, missingPermission, onConfirmedHomeWifi } as const;
    report({ phone: { ...state, value } });
    await Promise.all(probes);
  }

  const status = observeStatus();
  await Promise.all([status, observeHome(status)]);
}
