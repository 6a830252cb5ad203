import { XMLParser } from 'fast-xml-parser';
import { Fault } from './faults';
import type { Outputs, Service } from './services/types';
import { toDocument } from './xml';

const ENVELOPE = 'http://schemas.xmlsoap.org/soap/envelope/';
const LOGIN = 'http://soap-authentication.org/digest/2001/10/';

type Fields = Record<string, string>;
type Node = Record<string, unknown>;

interface Element {
  name: string;
  namespace: string | undefined;
  node: Node;
  scope: Node;
}

export interface SoapRequest {
  action: string;
  serviceType: string | undefined;
  selfClosing: boolean;
  args: Fields;
  initChallenge: Fields | undefined;
  clientAuth: Fields | undefined;
  token: string | undefined;
}

export interface LoginHeader {
  name: 'Challenge' | 'NextChallenge';
  fields: Fields;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  ignoreDeclaration: true,
  alwaysCreateTextNode: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
});

function childEntries(node: Node): [string, Node][] {
  return Object.entries(node)
    .filter(([key]) => !/^[@#]/.test(key))
    .map(([key, child]) => {
      if (Array.isArray(child)) {
        throw new Fault(402);
      }
      return [key, child as Node];
    });
}

function children(parent?: Pick<Element, 'node' | 'scope'>): Element[] {
  return childEntries(parent?.node ?? {}).map(([tag, node]) => {
    const [name = '', prefix] = tag.split(':').reverse();
    const scope = { ...parent?.scope, ...node };
    const namespace = scope[prefix ? `@xmlns:${prefix}` : '@xmlns'];
    return { name, namespace: namespace?.toString(), node, scope };
  });
}

function find(elements: Element[], namespace: string, name: string) {
  return elements.find(
    element => element.name === name && element.namespace === namespace,
  );
}

function textOf(node: Node): string {
  return String(node['#text'] ?? '');
}

function fieldsOf({ node }: Element): Fields {
  return Object.fromEntries(
    childEntries(node).map(([tag, child]) => [tag, textOf(child)]),
  );
}

function parseDocument(xml: string): Node {
  if (xml.includes('<!DOCTYPE')) {
    throw new Fault(502);
  }
  try {
    return parser.parse(xml, true);
  } catch {
    throw new Fault(502);
  }
}

export function parseRequest(xml: string): SoapRequest {
  const roots = children({ node: parseDocument(xml), scope: {} });
  const parts = children(find(roots, ENVELOPE, 'Envelope'));
  const [action, ...others] = children(find(parts, ENVELOPE, 'Body'));
  if (!action || others.length > 0) {
    throw new Fault(502);
  }
  const headers = children(find(parts, ENVELOPE, 'Header'));
  const initChallenge = find(headers, LOGIN, 'InitChallenge');
  const clientAuth = find(headers, LOGIN, 'ClientAuth');
  const token = find(headers, 'avm.de', 'token');
  return {
    action: action.name,
    serviceType: action.namespace,
    selfClosing: /\/>\s*<\/(?:[\w-]+:)?Body>/.test(xml),
    args: fieldsOf(action),
    initChallenge: initChallenge && fieldsOf(initChallenge),
    clientAuth: clientAuth && fieldsOf(clientAuth),
    token: token && textOf(token.node),
  };
}

function envelope(body: object, header?: LoginHeader): string {
  return toDocument({
    's:Envelope': {
      '@xmlns:s': ENVELOPE,
      '@s:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
      's:Header': header && {
        [`h:${header.name}`]: {
          '@xmlns:h': LOGIN,
          '@s:mustUnderstand': '1',
          ...header.fields,
        },
      },
      's:Body': body,
    },
  });
}

export function responseXml(
  service: Service,
  action: string,
  outputs: Outputs,
  header?: LoginHeader,
): string {
  const values = Object.entries(outputs).map(([name, value]) => [
    `New${name}`,
    String(typeof value === 'boolean' ? Number(value) : value),
  ]);
  const response = { '@xmlns:u': service.type, ...Object.fromEntries(values) };
  return envelope({ [`u:${action}Response`]: response }, header);
}

export function faultXml(
  service: Service,
  fault: Fault,
  header?: LoginHeader,
): string {
  const authority =
    service.protocol === 'tr064' ? 'dslforum-org' : 'schemas-upnp-org';
  const UPnPError = {
    '@xmlns': `urn:${authority}:control-1-0`,
    errorCode: fault.code,
    errorDescription: fault.message,
  };
  return envelope(
    {
      's:Fault': {
        faultcode: 's:Client',
        faultstring: 'UPnPError',
        detail: { UPnPError },
      },
    },
    header,
  );
}
