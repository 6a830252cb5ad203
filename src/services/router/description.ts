import { formatUrl, resolveUrl, type RouterUrl } from './address';
import { RouterError } from './errors';
import { errorForStatus, type RouterDevice, sendToRouter } from './transport';
import type { RouterIdentity } from './types';
import { childAt, childrenOf, parseXml, textAt, type XmlElement } from './xml';

export interface Service {
  type: string;
  name: string;
  /** The type's version, or for WLANConfiguration the instance. */
  number: number;
  controlUrl: RouterUrl;
}

export interface Description {
  url: RouterUrl;
  protocol: 'tr064' | 'igd';
  isFritzBox: boolean;
  identity: RouterIdentity;
  services: Service[];
}

export const TR064_PATH = '/tr64desc.xml';
export const FRITZ_IGD_PATH = '/igddesc.xml';

const SERVICE_TYPE = /^urn:[\w.-]{1,64}:service:([\w-]{1,64}):(\d{1,2})$/;
const MAX_LABEL_LENGTH = 100;
/** Bounds the requests that one description can cause. */
const MAX_OF_A_KIND = 6;

const serviceElements = (device: XmlElement | undefined): XmlElement[] => [
  ...childrenOf(childAt(device, 'serviceList'), 'service'),
  ...childrenOf(childAt(device, 'deviceList'), 'device').flatMap(
    serviceElements,
  ),
];

function readService(element: XmlElement, base: RouterUrl): Service[] {
  const [type, name, number] =
    SERVICE_TYPE.exec(textAt(element, 'serviceType')) ?? [];
  const reference = textAt(element, 'controlURL');
  const controlUrl = reference && resolveUrl(base, reference);
  return type && name && controlUrl
    ? [{ type, name, number: Number(number), controlUrl }]
    : [];
}

const label = (element: XmlElement | undefined, ...path: string[]) =>
  Array.from(textAt(element, ...path).slice(0, 2 * MAX_LABEL_LENGTH))
    .slice(0, MAX_LABEL_LENGTH)
    .join('')
    .replace(/[\s\0\ud800-\udfff]+/gu, ' ');

export function parseDescription(xml: string, url: RouterUrl): Description {
  const root = parseXml(xml, 'root');
  const device = childAt(root, 'device');
  const udn = label(device, 'UDN').replace(/ /g, '').toLowerCase();
  const base = resolveUrl(url, textAt(root, 'URLBase') || url.path);
  if (!udn || !base) {
    throw new RouterError('bad_reply');
  }
  const model = label(device, 'modelName') || label(device, 'friendlyName');
  const services = serviceElements(device).flatMap(element =>
    readService(element, base),
  );
  // Judged by its services, since providers sell it under their own names.
  const isFritzBox = services.some(
    ({ name, controlUrl }) =>
      name.startsWith('X_AVM-DE_') || controlUrl.path.startsWith('/igdupnp/'),
  );
  // A FRITZ!Box has a UDN for each protocol. All end in its MAC address.
  const mac = isFritzBox ? /-([\da-f]{12})$/.exec(udn)?.[1] : undefined;
  return {
    url,
    protocol: textAt(device, 'deviceType').startsWith('urn:dslforum-org:')
      ? 'tr064'
      : 'igd',
    isFritzBox,
    identity: {
      id: mac ?? udn,
      model,
      serial: mac?.toUpperCase() ?? label(device, 'serialNumber'),
      firmware: label(root, 'systemVersion', 'Display'),
      host: url.host,
      descriptionUrl: formatUrl(url),
    },
    services,
  };
}

export const servicesNamed = (description: Description, ...names: string[]) =>
  description.services
    .filter(service => names.includes(service.name))
    .slice(0, MAX_OF_A_KIND);

export const connectionServices = (description: Description) =>
  servicesNamed(description, 'WANPPPConnection', 'WANIPConnection');

export function requireService(description: Description, name: string) {
  const [service] = servicesNamed(description, name);
  if (!service) {
    throw new RouterError('unsupported');
  }
  return service;
}

/** Rejects `unsupported` for a repeater or anything else without a line. */
export async function fetchGatewayDescription(
  device: RouterDevice,
  url: RouterUrl,
  signal?: AbortSignal,
) {
  const { status, body } = await sendToRouter(device, url, { signal });
  if (status !== 200) {
    throw errorForStatus(status);
  }
  const description = parseDescription(body, url);
  requireService(description, 'WANCommonInterfaceConfig');
  return description;
}
