import type { HttpReply } from '../ports/http';
import type { Service } from './description';
import { RouterError, type RouterFailure } from './errors';
import { errorForStatus, type RouterDevice, sendToRouter } from './transport';
import { childAt, escapeXml, parseXml, textAt, type XmlElement } from './xml';

/** Sent in this order. Names leave out the `New` that all of them start with. */
export type Inputs = Record<string, string | number>;
/** Named like Inputs, and not trimmed: a WiFi name may end in a space. */
export type Outputs = Record<string, string | undefined>;

export interface SoapCall {
  service: Service;
  action: string;
  inputs?: Inputs;
  /** XML for the envelope's header. */
  header?: string;
  signal?: AbortSignal;
}

export interface SoapReply {
  header: XmlElement | undefined;
  /** A fault comes as an error, because its header may hold a challenge. */
  result: Outputs | RouterError;
}

const FAULTS: Record<number, RouterFailure> = {
  401: 'unsupported',
  602: 'unsupported',
  801: 'invalid_value',
  802: 'invalid_value',
  803: 'invalid_value',
  866: 'confirmation_needed',
  867: 'confirmation_blocked',
  868: 'confirmation_busy',
};

export const xmlFields = (fields: Inputs, prefix = '') =>
  Object.entries(fields)
    .map(
      ([name, value]) =>
        `<${prefix}${name}>${escapeXml(String(value))}</${prefix}${name}>`,
    )
    .join('');

const envelope = ({ service, action, inputs = {}, header }: SoapCall) =>
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
  (header ? `<s:Header>${header}</s:Header>` : '') +
  `<s:Body><u:${action} xmlns:u="${service.type}">` +
  xmlFields(inputs, 'New') +
  `</u:${action}></s:Body></s:Envelope>`;

export const fieldsOf = (element: XmlElement): Outputs =>
  Object.fromEntries(
    element.children.map(({ name, text }) => [name.replace(/^New/, ''), text]),
  );

export function parseSoapReply(
  { status, body }: Pick<HttpReply, 'status' | 'body'>,
  action: string,
): SoapReply {
  let root: XmlElement;
  try {
    root = parseXml(body, 'Envelope');
  } catch {
    throw errorForStatus(status);
  }
  const header = childAt(root, 'Header');
  const fault = childAt(root, 'Body', 'Fault');
  const faultCode = toInteger(
    textAt(fault, 'detail', 'UPnPError', 'errorCode'),
  );
  if (faultCode !== null) {
    const kind = FAULTS[faultCode] ?? 'refused';
    return { header, result: new RouterError(kind, { faultCode }) };
  }
  const response = childAt(root, 'Body', `${action}Response`);
  return {
    header,
    result:
      response && status === 200 ? fieldsOf(response) : errorForStatus(status),
  };
}

export async function exchange(device: RouterDevice, call: SoapCall) {
  const reply = await sendToRouter(device, call.service.controlUrl, {
    method: 'POST',
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPAction: `"${call.service.type}#${call.action}"`,
    },
    body: envelope(call),
    signal: call.signal,
  });
  return parseSoapReply(reply, call.action);
}

export function outputsOf({ result }: SoapReply) {
  if (result instanceof RouterError) {
    throw result;
  }
  return result;
}

export const callWithoutLogin = async (device: RouterDevice, call: SoapCall) =>
  outputsOf(await exchange(device, call));

export const toInteger = (text: string | undefined) =>
  /^-?\d{1,15}$/.test(text?.trim() ?? '') ? Number(text) : null;

/** Null for a word that the table lacks. */
export const lookUp = <T>(table: Record<string, T>, word: string | undefined) =>
  Object.entries(table).find(([key]) => key === word?.trim())?.[1] ?? null;

export const toBoolean = (text: string | undefined) =>
  lookUp({ 0: false, 1: true, false: false, true: true }, text);

/** For a value without which the reply is of no use. */
export function required<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) {
    throw new RouterError('bad_reply');
  }
  return value;
}
