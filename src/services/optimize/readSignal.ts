import type { WifiLink } from '../ports/network';
import type { RouterAccess } from '../router/access';
import { nullOn } from '../router/errors';
import type { Band } from '../router/types';
import { estimateDbm } from '../signal';
import type { RoomMeasurement } from './sessions';

type Reading = Pick<RoomMeasurement, 'rssiDbm' | 'estimated' | 'band'>;

const START_OF_5_GHZ_MHZ = 4900;
const START_OF_6_GHZ_MHZ = 5925;

function bandAt(frequencyMhz: number): Band {
  if (frequencyMhz < START_OF_5_GHZ_MHZ) {
    return '2.4';
  }
  return frequencyMhz < START_OF_6_GHZ_MHZ ? '5' : '6';
}

async function askRouter(
  router: RouterAccess,
  wifi: WifiLink,
  signal: AbortSignal,
) {
  const { client } = await router.discover(wifi, signal);
  if (!client) {
    return null;
  }
  const link = (await router.hasPassword(client))
    ? await client.getPhoneLink(wifi.address).catch(nullOn())
    : null;
  return (
    link ?? {
      band: null,
      signalPercent: await client.getPhoneSignal(signal).catch(nullOn()),
    }
  );
}

/** The phone's own reading, else the router's if it comes before `deadline`. */
export async function readSignal(
  router: RouterAccess,
  wifi: WifiLink,
  deadline: { signal: AbortSignal; passed: Promise<void> },
): Promise<Reading> {
  const band = wifi.frequencyMhz === null ? null : bandAt(wifi.frequencyMhz);
  if (wifi.signalDbm !== null) {
    return { rssiDbm: wifi.signalDbm, estimated: false, band };
  }
  const link = await Promise.race([
    askRouter(router, wifi, deadline.signal),
    deadline.passed.then(() => null),
  ]);
  const percent = link?.signalPercent ?? null;
  return {
    rssiDbm: percent === null ? null : estimateDbm(percent),
    estimated: percent !== null,
    band: band ?? link?.band ?? null,
  };
}
