import { identity } from './identity';
import { isSwitchedOn, outputsOf, servicesOf } from './services';
import type { Context, DataType, DeviceName, Service } from './services/types';
import type { RouterState } from './state';
import { toDocument } from './xml';

type Protocol = Service['protocol'];

const specVersion = { major: 1, minor: 0 };
const devices: Record<DeviceName, { type: string; inside: DeviceName[] }> = {
  root: { type: 'InternetGatewayDevice', inside: ['lan', 'wan'] },
  lan: { type: 'LANDevice', inside: [] },
  wan: { type: 'WANDevice', inside: ['connection'] },
  connection: { type: 'WANConnectionDevice', inside: [] },
};

export function descriptionPath(state: RouterState, protocol: Protocol) {
  if (state.kind === 'igd_only') {
    return '/rootDesc.xml';
  }
  return protocol === 'tr064' ? '/tr64desc.xml' : '/igddesc.xml';
}

function description(
  state: RouterState,
  protocol: Protocol,
  services: Service[],
): string {
  const { maker, model, firmware, mac } = identity(state);
  const isTr064 = protocol === 'tr064';
  const authority = isTr064 ? 'dslforum-org' : 'schemas-upnp-org';
  const version = state.kind === 'igd_only' ? 2 : 1;
  const servicesIn = (name: DeviceName) =>
    services.filter(service => service.device === name);

  function device(name: DeviceName): object {
    const { type, inside } = devices[name];
    const children = inside.filter(child => servicesIn(child).length > 0);
    const position = Object.keys(devices).indexOf(name);
    const hasSerial = isTr064 && name === 'root' && !state.oldFirmware;
    // Every gateway has a service at its root; this one offers no actions.
    const listed =
      servicesIn(name).length > 0
        ? servicesIn(name)
        : [
            {
              type: 'urn:schemas-any-com:service:Any:1',
              id: 'urn:any-com:serviceId:any1',
              controlUrl: '/any',
              scpdUrl: '/any.xml',
            },
          ];
    return {
      deviceType: `urn:${authority}:device:${type}:${version}`,
      friendlyName: name === 'root' ? model : `${type} - ${model}`,
      manufacturer: maker,
      modelDescription: model,
      modelName: model,
      UDN: `uuid:5e1f000${position}-000${Number(isTr064)}-4000-8000-${state.serial}`,
      serialNumber: hasSerial ? mac : undefined,
      serviceList: {
        service: listed.map(service => ({
          serviceType: service.type,
          serviceId: service.id,
          controlURL: service.controlUrl,
          eventSubURL: service.controlUrl,
          SCPDURL: service.scpdUrl,
        })),
      },
      deviceList:
        children.length > 0 ? { device: children.map(device) } : undefined,
    };
  }

  const [Major, Minor, Patch] = firmware.split('.').map(Number);
  return toDocument({
    root: {
      '@xmlns': `urn:${authority}:device-1-0`,
      specVersion,
      systemVersion: isTr064
        ? { HW: 100, Major, Minor, Patch, Buildnumber: 1, Display: firmware }
        : undefined,
      device: device('root'),
    },
  });
}

function typeOf(value: string | number | boolean): DataType {
  if (typeof value === 'number') {
    return 'i4';
  }
  return typeof value === 'boolean' ? 'boolean' : 'string';
}

function scpd(
  { protocol, actions }: Pick<Service, 'protocol' | 'actions'>,
  context: Context,
): string {
  const variables = new Map<string, DataType>();
  const argument = (direction: string, name: string, type: DataType) => {
    variables.set(name, type);
    return { name: `New${name}`, direction, relatedStateVariable: name };
  };
  const actionList = Object.entries(actions).map(([name, action]) => {
    const list = [
      ...Object.entries(action.in ?? {}).map(input => argument('in', ...input)),
      ...Object.entries(outputsOf(action, context)).map(([output, value]) =>
        argument('out', output, typeOf(value)),
      ),
    ];
    return {
      name,
      argumentList: list.length > 0 ? { argument: list } : undefined,
    };
  });
  const authority = protocol === 'tr064' ? 'dslforum-org' : 'schemas-upnp-org';
  return toDocument({
    scpd: {
      '@xmlns': `urn:${authority}:service-1-0`,
      specVersion,
      actionList: { action: actionList },
      serviceStateTable: {
        stateVariable: [...variables].map(([name, dataType]) => ({
          '@sendEvents': 'no',
          name,
          dataType,
        })),
      },
    },
  });
}

/** The description or SCPD at this path, if the router serves one there. */
export function documentAt(path: string, context: Context): string | undefined {
  const { state } = context;
  const services = servicesOf(state).filter(({ protocol }) =>
    isSwitchedOn(state, protocol),
  );
  const described = services.find(
    ({ protocol }) => descriptionPath(state, protocol) === path,
  );
  if (described) {
    const { protocol } = described;
    const own = services.filter(service => service.protocol === protocol);
    return description(state, protocol, own);
  }
  if (path === '/any.xml' && state.igdEnabled) {
    return scpd({ protocol: 'igd', actions: {} }, context);
  }
  const service = services.find(({ scpdUrl }) => scpdUrl === path);
  return service && scpd(service, context);
}
