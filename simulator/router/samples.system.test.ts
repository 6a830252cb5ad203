import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { startWithClient } from './testing/soapClient';

const lists = ['action', 'argument', 'service', 'device'];
const parser = new XMLParser({ isArray: name => lists.includes(name) });

function samplePath(...parts) {
  if (!process.env.ROUTER_SAMPLES) {
    throw new Error(
      'Set ROUTER_SAMPLES to the folder of captured router descriptions.',
    );
  }
  return join(process.env.ROUTER_SAMPLES, ...parts);
}
const sample = (...parts) => readFileSync(samplePath(...parts), 'utf8');

const signature = (args = []) =>
  args.map(({ direction, name }) => `${direction} ${name}`);

const actionsIn = xml =>
  Object.fromEntries(
    (parser.parse(xml).scpd.actionList.action ?? []).map(action => [
      action.name,
      signature(action.argumentList?.argument),
    ]),
  );

const servicesUnder = device => [
  ...device.serviceList.service,
  ...(device.deviceList?.device ?? []).flatMap(servicesUnder),
];
const servicesIn = xml => servicesUnder(parser.parse(xml).root.device[0]);

const withoutInstance = type => type.replace(/:\d$/, '');

function dumpedActions(type) {
  const walk = device => [...device.services, ...device.devices.flatMap(walk)];
  const { scpd } = JSON.parse(sample('fritzbox-7590-igd', 'description.json'))
    .flatMap(({ device }) => walk(device))
    .find(
      ({ attributes }) =>
        withoutInstance(attributes.serviceType) === withoutInstance(type),
    );
  return Object.fromEntries(
    scpd.actions.map(action => [action.name, signature(action.arguments)]),
  );
}

/** The older box's dump is the only capture of some services. */
function capturedActions({ serviceType, SCPDURL }, oldFirmware) {
  const newer = ['fritzbox-7530-os8.02', SCPDURL];
  return !oldFirmware && existsSync(samplePath(...newer))
    ? actionsIn(sample(...newer))
    : dumpedActions(serviceType);
}

test.each([
  [{}, '/tr64desc.xml'],
  [{ kind: 'cable', radioCount: 3 }, '/tr64desc.xml'],
  [{ oldFirmware: true }, '/tr64desc.xml'],
  [{}, '/igddesc.xml'],
  [{ kind: 'igd_only' }, '/rootDesc.xml'],
])('%j: each action under %s matches a real SCPD', async (state, path) => {
  const { get } = await startWithClient(state);
  const served = {};
  const captured = {};
  for (const service of servicesIn(await (await get(path)).text())) {
    const real = capturedActions(service, state.oldFirmware);
    const own = actionsIn(await (await get(service.SCPDURL)).text());
    for (const [action, args] of Object.entries(own)) {
      served[`${service.serviceType}#${action}`] = args;
      captured[`${service.serviceType}#${action}`] = real[action];
    }
  }
  expect(Object.keys(served).length).toBeGreaterThan(5);
  expect(served).toEqual(captured);
});

test('TR-064 services have the ids and addresses of a real router', async () => {
  const { get } = await startWithClient();
  const own = servicesIn(await (await get('/tr64desc.xml')).text());
  expect(servicesIn(sample('fritzbox-7530-os8.02', 'tr64desc.xml'))).toEqual(
    expect.arrayContaining(own),
  );
});
