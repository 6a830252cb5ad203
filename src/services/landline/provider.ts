import {
  type ActivationRequest,
  activationReplySchema,
  type Landline as ProviderLandline,
  landlineSchema,
  type ResumeRequest,
} from '../../../contract/landline';
import { type Api, ApiError } from '../api/api';
import { withAnswer } from './record';
import { Halt, type Run } from './run';

/** An active landline without settings would pass for one with nothing to do. */
function checked(answer: ProviderLandline) {
  const complete = {
    none: true,
    pending: answer.routerSerial && answer.startsOn,
    active: answer.routerSerial && answer.settings?.length,
  }[answer.status];
  if (!complete) {
    throw new ApiError('bad_reply');
  }
  return answer;
}

export const fetchLandline = (call: Api, signal?: AbortSignal) =>
  call({ path: '/landline', reply: landlineSchema, signal }).then(checked);

async function noteAnswer(run: Run, answer: ProviderLandline) {
  await run.save(withAnswer(run.record(), answer));
  if (answer.status !== 'none') {
    await run.secrets.forgetCode();
  }
  return answer;
}

/** Null when the provider is silent; what it said last then stands. */
export async function refreshFromProvider(run: Run) {
  const answer = await fetchLandline(run.account.call, run.signal).catch(
    error => {
      if (error instanceof ApiError && error.retryable) {
        return null;
      }
      throw error;
    },
  );
  return answer && noteAnswer(run, answer);
}

/** Safe to repeat. Halts unless the provider accepts. */
export async function activate(
  run: Run,
  body: ActivationRequest | ResumeRequest,
) {
  run.show({ name: 'working', work: 'asking_provider' });
  const { status, error, errorCode, ...facts } = await run.account.call({
    path: 'activationCode' in body ? '/landline/activate' : '/landline/resume',
    body,
    reply: activationReplySchema,
    signal: run.signal,
  });
  if (status !== 'failed') {
    return noteAnswer(run, checked({ ...facts, status }));
  }
  if (errorCode === 'not_linked') {
    // While the saved account has a customer number, sign-in asks for none.
    await run.account.refresh();
    throw new Halt({ name: 'link_needed' });
  }
  if (errorCode === 'in_use_elsewhere') {
    throw new Halt({ name: 'on_other_router' });
  }
  const reason =
    errorCode === null || errorCode === 'code_required' ? 'other' : errorCode;
  const refusal = { reason, message: error ?? '' } as const;
  await run.save({ refusal, codeSent: false });
  await run.secrets.forgetCode();
  throw new Halt({ name: 'code', refusal });
}
