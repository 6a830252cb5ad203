import { nullOn, RouterError, type RouterFailure } from '../errors';
import { type Inputs, lookUp, type Outputs, required } from '../soap';
import type { Confirmation, ConfirmationState } from '../types';
import type { Session } from './session';

const STATES: Record<string, ConfirmationState> = {
  waitingforauth: 'waiting',
  authenticated: 'confirmed',
  disabled: 'confirmed',
  stopped: 'ended',
  failure: 'ended',
};

const OBSTACLES: Record<string, RouterFailure> = {
  anotherauthprocess: 'confirmation_busy',
  blocked: 'confirmation_blocked',
};

function stateOf({ State }: Outputs) {
  const obstacle = lookUp(OBSTACLES, State);
  if (obstacle) {
    throw new RouterError(obstacle);
  }
  return required(lookUp(STATES, State));
}

/** The second factor: a button press or a dialled code approves a token. */
export function createConfirmation(session: Session) {
  const { state } = session;
  const call = async (action: string, inputs?: Inputs) =>
    session.callWithToken(session.service('X_AVM-DE_Auth'), action, inputs);

  async function stop(evenWithoutToken: boolean) {
    if (state.token || evenWithoutToken) {
      // A router that has forgotten the token refuses; that ends it as well.
      await call('SetConfig', { Action: 'stop' }).catch(
        nullOn('refused', 'confirmation_needed', 'confirmation_busy'),
      );
      state.token = null;
    }
  }

  async function startConfirmation(leftOpen = false): Promise<Confirmation> {
    // Our own earlier request would keep the router busy.
    await stop(leftOpen);
    const reply = await call('SetConfig', { Action: 'start' });
    const current = stateOf(reply);
    const methods = reply.Methods?.split(',').map(one => one.trim()) ?? [];
    state.token = reply.Token?.trim() || null;
    return {
      state: current,
      byButton: methods.includes('button'),
      dialCode:
        methods.find(one => one.startsWith('dtmf;'))?.split(';')[1] || null,
    };
  }

  return {
    startConfirmation,
    stopConfirmation: () => stop(false),
    getConfirmationState: async () =>
      state.token ? stateOf(await call('GetState')) : 'ended',
  };
}
