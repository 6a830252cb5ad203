import { array, number, object, string } from 'yup';
import type { Network } from '../ports/network';
import type { RouterAccess } from '../router/access';
import type { RouterClient } from '../router/types';
import type { Storage } from '../storage/storage';
import { createQueue } from '../tasks';
import type { FixContext, Hitch } from './steps';

const OFF_MS = 2000;

export function createRadioRestart(
  network: Network,
  router: RouterAccess,
  storage: Storage,
) {
  const inOrder = createQueue();
  const toSwitchOn = storage.open({
    key: 'radiosToSwitchOn',
    schema: array(
      object({ routerId: string().required(), instance: number().required() }),
    ).required(),
    initial: [],
  });

  async function switchBackOn(client: RouterClient) {
    for (const radio of toSwitchOn.get()) {
      if (radio.routerId === client.identity.id) {
        await client.setWifi(radio.instance, { enabled: true });
        await toSwitchOn.update(all => all.filter(other => other !== radio));
      }
    }
  }

  /** Unless the router names the phone's radio, any of them may carry it. */
  async function findRadiosNotInUse(client: RouterClient) {
    const networks = await client.getWifiNetworks();
    const { wifi } = await network.read();
    const link = wifi && (await client.getPhoneLink(wifi.address));
    const radios = networks.filter(n => n.role === 'radio' && n.enabled);
    return radios.some(radio => radio.instance === link?.instance)
      ? radios.filter(radio => radio.instance !== link?.instance)
      : [];
  }

  async function restart(context: FixContext): Promise<Hitch | null> {
    const { client, clock, signal, onProgress } = context;
    const radios = await findRadiosNotInUse(client);
    if (radios.length === 0) {
      return 'radio_in_use';
    }
    onProgress({ step: 'radios' });
    const routerId = client.identity.id;
    await toSwitchOn.update(all => [
      ...all,
      ...radios.map(({ instance }) => ({ routerId, instance })),
    ]);
    try {
      for (const { instance } of radios) {
        await client.setWifi(instance, { enabled: false });
      }
      await clock.sleep(OFF_MS, signal);
    } finally {
      await switchBackOn(client);
    }
    return null;
  }

  return {
    restart: (context: FixContext) => inOrder(() => restart(context)),
    /** Finishes a restart that was cut short. */
    resume: () =>
      inOrder(async () => {
        if (toSwitchOn.get().length > 0) {
          await switchBackOn(await router.find());
        }
      }),
  };
}
