import type { FastifyInstance } from 'fastify';
import { array, boolean, number, object, type Schema, string } from 'yup';
import { FAULT_IDS } from '../../simulator/faults';
import type { Home } from '../../simulator/home';
import type { Mailbox } from '../../simulator/mailbox';
import { HOME_PATH, HOME_SOCKET_PATH, type HomeAction } from '../protocol';
import { CONFIRMATIONS, type PreviewChange, SLOT_PRESETS } from '../views';
import { viewOf } from './homeView';
import { telephonyPatch } from './telephony';

const choice = <T extends string>(...values: T[]) => string<T>().oneOf(values);
const grant = () => choice('granted', 'denied', 'unasked');

const changeSchema: Schema<PreviewChange> = object({
  faults: array(choice(...FAULT_IDS).required()),
  switches: object({
    stubborn: boolean(),
    mdnsOnly: boolean(),
    lineMbps: number().min(0.1).max(1000),
  }).noUnknown(),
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
    camera: choice('granted', 'denied', 'unasked', 'missing'),
  }).noUnknown(),
  telephony: object({
    confirmation: choice(...CONFIRMATIONS),
    refusesSettings: boolean(),
    oldFirmware: boolean(),
    slots: choice(...SLOT_PRESETS),
    staleNumber: string().matches(/^\+?\d{3,20}$/),
  }).noUnknown(),
})
  .noUnknown()
  .required();

export function addControlRoutes(
  app: FastifyInstance,
  home: Home,
  mailbox: Mailbox,
) {
  const { router, phone } = home;
  const view = () => viewOf(home, mailbox);
  const actions: Record<HomeAction, () => void> = {
    'press-button': () => router.pressButton(),
    'power-cycle': () => router.powerCycle(),
    'factory-reset': () => router.factoryReset(),
    'return-to-app': () => phone.returnToApp(),
    'join-wifi': () => {
      const { ssid, key } = view().router;
      phone.update({ joined: { ssid, key }, wifiOn: true });
    },
  };

  app.get(HOME_PATH, async () => view());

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
    if (change.telephony) {
      router.update(telephonyPatch(change.telephony));
    }
    phone.update(change.phone ?? {});
    home.setSwitches(change.switches ?? {});
    if (change.faults) {
      await home.setFaults(change.faults);
    }
    return view();
  });

  for (const [name, act] of Object.entries(actions)) {
    app.post(`${HOME_PATH}/${name}`, async () => {
      act();
      return view();
    });
  }

  app.get(HOME_SOCKET_PATH, { websocket: true }, socket => {
    let pending: NodeJS.Immediate | undefined;
    // One push for a burst of changes, so that the page sees no half-made state.
    const push = () => {
      pending ??= setImmediate(() => {
        pending = undefined;
        socket.send(JSON.stringify(view()));
      });
    };
    socket.on('close', home.onChange(push));
    socket.on('close', mailbox.onMessage(push));
    push();
  });
}
