import type { FastifyInstance } from 'fastify';
import { array, boolean, number, object, type Schema, string } from 'yup';
import { FAULT_IDS } from '../../simulator/faults';
import type { Home } from '../../simulator/home';
import {
  HOME_PATH,
  HOME_SOCKET_PATH,
  type HomeAction,
  type HomeChange,
} from '../protocol';
import { viewOf } from './homeView';

const choice = <T extends string>(...values: T[]) => string<T>().oneOf(values);
const grant = () => choice('granted', 'denied', 'unasked');

const changeSchema: Schema<HomeChange> = object({
  faults: array(choice(...FAULT_IDS).required()),
  switches: object({ stubborn: boolean(), mdnsOnly: boolean() }).noUnknown(),
  routerKind: choice('dsl', 'cable', 'fibre', 'modem', 'igd_only'),
  phone: object({
    platform: choice('android', 'ios'),
    wifiOn: boolean(),
    mobileData: boolean(),
    airplaneMode: boolean(),
    band: choice('ghz2', 'ghz5', 'ghz6'),
    signalDbm: number().min(-100).max(-20),
    localNetwork: grant(),
    location: grant(),
  }).noUnknown(),
})
  .noUnknown()
  .required();

export function addControlRoutes(app: FastifyInstance, home: Home) {
  const { router, phone } = home;
  const actions: Record<HomeAction, () => void> = {
    'press-button': () => router.pressButton(),
    'power-cycle': () => router.powerCycle(),
    'factory-reset': () => router.factoryReset(),
    'return-to-app': () => phone.returnToApp(),
    'join-wifi': () => {
      const { ssid, key } = viewOf(home).router;
      phone.update({ joined: { ssid, key }, wifiOn: true });
    },
  };

  app.get(HOME_PATH, async () => viewOf(home));

  app.patch(HOME_PATH, async (request, reply) => {
    const change = await changeSchema
      .validate(request.body, { strict: true })
      .catch((error: Error) => {
        reply.code(400);
        throw error;
      });
    if (change.routerKind) {
      router.update({ kind: change.routerKind });
    }
    phone.update(change.phone ?? {});
    home.setSwitches(change.switches ?? {});
    if (change.faults) {
      await home.setFaults(change.faults);
    }
    return viewOf(home);
  });

  for (const [name, act] of Object.entries(actions)) {
    app.post(`${HOME_PATH}/${name}`, async () => {
      act();
      return viewOf(home);
    });
  }

  app.get(HOME_SOCKET_PATH, { websocket: true }, socket => {
    let pending: NodeJS.Immediate | undefined;
    // One push for a burst of changes, so that the page sees no half-made state.
    const push = () => {
      pending ??= setImmediate(() => {
        pending = undefined;
        socket.send(JSON.stringify(viewOf(home)));
      });
    };
    socket.on('close', home.onChange(push));
    push();
  });
}
