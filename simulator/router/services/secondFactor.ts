import { randomUUID } from 'node:crypto';
import { Fault } from '../faults';
import type { Actions, Context } from './types';

function stateFor({ state, token }: Context): string {
  const { mode, obstacle, request } = state.secondFactor;
  if (mode === 'off') {
    return 'disabled';
  }
  if (obstacle) {
    return obstacle === 'busy' ? 'anotherauthprocess' : 'blocked';
  }
  if (request && request.token === token) {
    return request.state;
  }
  return request?.state === 'waitingforauth' ? 'anotherauthprocess' : 'stopped';
}

function refuseIfObstructed(context: Context): void {
  const state = stateFor(context);
  if (state === 'blocked') {
    throw new Fault(867);
  }
  if (state === 'anotherauthprocess') {
    throw new Fault(868);
  }
}

export function demandSecondFactor(
  context: Context,
  isPhoneWrite: boolean,
): void {
  const { mode, obstacle } = context.state.secondFactor;
  if (mode === 'off' || (mode === 'phone_writes' && !isPhoneWrite)) {
    return;
  }
  if (obstacle) {
    refuseIfObstructed(context);
  }
  if (stateFor(context) !== 'authenticated') {
    throw new Fault(866);
  }
}

function start(context: Context): void {
  const { state, machine } = context;
  refuseIfObstructed(context);
  if (state.secondFactor.mode !== 'off') {
    context.token = randomUUID();
    state.secondFactor.request = {
      token: context.token,
      state: 'waitingforauth',
      expiresAt: machine.now() + state.timings.secondFactorMs,
    };
  }
}

/** Works without the token too: clients stop a forgotten request before they start one. */
function stop({ state }: Context): void {
  if (state.secondFactor.request) {
    state.secondFactor.request.state = 'stopped';
  }
}

export const secondFactor: Actions = {
  GetInfo: {
    read: ({ state }) => ({ Enabled: state.secondFactor.mode !== 'off' }),
  },
  GetState: { read: context => ({ State: stateFor(context) }) },
  SetConfig: {
    in: { Action: 'string' },
    prepare(context) {
      const order = context.arg('Action');
      if (order !== 'start' && order !== 'stop') {
        throw new Fault(600);
      }
      context.machine.change(() => ({ start, stop })[order](context));
    },
    read(context) {
      const { dtmfCode } = context.state.secondFactor;
      const State = stateFor(context);
      const waiting = State === 'waitingforauth';
      const methods = dtmfCode ? `button,dtmf;${dtmfCode}` : 'button';
      return {
        State,
        Token: waiting ? (context.token ?? '') : '',
        Methods: waiting ? methods : '',
      };
    },
  },
};
