import type { IncomingHttpHeaders } from 'node:http';
import { Fault } from './faults';
import type { Login } from './login';
import { htmlReply, xmlReply, type Reply } from './replies';
import { isSwitchedOn, outputsOf } from './services';
import { demandSecondFactor } from './services/secondFactor';
import type { Action, Context, Service } from './services/types';
import {
  faultXml,
  parseRequest,
  responseXml,
  type LoginHeader,
  type SoapRequest,
} from './soap';
import type { RouterState } from './state';
import type { RouterCall } from './types';

export interface ControlRequest {
  service: Service;
  headers: IncomingHttpHeaders;
  body: string;
  tls: boolean;
}

const SECRET_ARGUMENT = /Key|Password/i;
const valuePatterns = { boolean: /^[01]$/, ui2: /^\d{1,5}$/, i4: /^-?\d+$/ };

/** Other makers' gateways take requests for an older version of a service. */
function namesService(service: Service, type: string | undefined): boolean {
  return (
    type === service.type ||
    (service.protocol === 'igd' && type === service.type.replace(/\d$/, '1'))
  );
}

function findAction(
  { service, headers }: ControlRequest,
  soap: SoapRequest,
  state: RouterState,
): Action {
  if (soap.selfClosing && !state.acceptsSelfClosing) {
    throw new Fault(502);
  }
  const named = String(headers.soapaction).replace(/^"(.*)"$/, '$1');
  const action = new Map(Object.entries(service.actions)).get(soap.action);
  if (
    !action ||
    service.unused ||
    !isSwitchedOn(state, service.protocol) ||
    !namesService(service, soap.serviceType) ||
    named !== `${soap.serviceType}#${soap.action}`
  ) {
    throw new Fault(401);
  }
  return action;
}

function checkArguments(action: Action, args: SoapRequest['args']): void {
  const inputs = Object.entries(action.in ?? {});
  const expected = inputs.map(([name]) => `New${name}`);
  if (Object.keys(args).join() !== expected.join()) {
    throw new Fault(402);
  }
  for (const [name, type] of inputs) {
    const value = args[`New${name}`] ?? '';
    if (type !== 'string' && !valuePatterns[type].test(value)) {
      throw new Fault(600);
    }
  }
}

function perform(service: Service, action: Action, context: Context): void {
  const { faults } = context.state;
  if (action.status && faults.statusActions) {
    throw new Fault(501);
  }
  if (action.write) {
    const isPhoneWrite = service.name === 'X_VoIP:1';
    if (isPhoneWrite && faults.refusePhoneWrites) {
      throw new Fault(606);
    }
    demandSecondFactor(context, isPhoneWrite);
  }
  action.prepare?.(context);
  if (action.write && !faults.ignoreWrites) {
    context.machine.change(() => action.write?.(context));
  }
}

function demandLogin(
  { service }: ControlRequest,
  { oldFirmware }: RouterState,
  login: Login,
  header: LoginHeader | undefined,
): Reply {
  if (header) {
    const body = faultXml(service, new Fault(503), header);
    return xmlReply(oldFirmware ? 503 : 200, body);
  }
  return htmlReply(401, '401 Unauthorized', {
    'WWW-Authenticate': login.digestChallenge(),
  });
}

/** Answers one SOAP request, and says what to log of it. */
export function control(
  request: ControlRequest,
  base: Context,
  login: Login,
): { reply: Reply; call: RouterCall } {
  const { service, headers, tls } = request;
  const { state } = base;
  const call: RouterCall = {
    service: service.name,
    protocol: service.protocol,
    action: '',
    tls,
    args: {},
    login: 'none',
    result: 'ok',
  };
  let header: LoginHeader | undefined;

  try {
    if (!headers['content-type']?.startsWith('text/xml')) {
      throw new Fault(502);
    }
    const soap = parseRequest(request.body);
    call.action = soap.action;
    call.args = Object.fromEntries(
      Object.entries(soap.args).filter(([name]) => !SECRET_ARGUMENT.test(name)),
    );
    const action = findAction(request, soap, state);
    const needsLogin = service.protocol === 'tr064' && !action.open;
    if (needsLogin && state.faults.loginThrottled) {
      call.result = 'challenged';
      return { call, reply: htmlReply(503, '503 Service Unavailable') };
    }

    const attempt = soap.clientAuth
      ? login.checkHeader(soap.clientAuth)
      : login.checkDigest(headers.authorization, service.controlUrl);
    call.login = attempt.verdict;
    const accepted = attempt.verdict === 'accepted';
    if ((soap.clientAuth || soap.initChallenge) && (needsLogin || accepted)) {
      header = login.headerChallenge(accepted);
    }
    if (needsLogin && !accepted) {
      call.result = 'challenged';
      return { call, reply: demandLogin(request, state, login, header) };
    }

    checkArguments(action, soap.args);
    const context: Context = {
      ...base,
      arg: name => soap.args[`New${name}`] ?? '',
      user: attempt.user,
      token: soap.token,
    };
    perform(service, action, context);
    if (action.write && state.faults.loseWriteReplies) {
      return { call, reply: 'drop' };
    }
    if (action.disconnects) {
      throw new Fault(707);
    }
    const outputs = outputsOf(action, context);
    const body = responseXml(service, soap.action, outputs, header);
    return { call, reply: xmlReply(200, body) };
  } catch (error) {
    if (!(error instanceof Fault)) {
      throw error;
    }
    call.result = error.code;
    return { call, reply: xmlReply(500, faultXml(service, error, header)) };
  }
}
