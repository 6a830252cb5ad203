import { sendEventSchema, type ServerEvent } from '../../contract/cases';
import { TooManyAttempts } from '../attempts/limiter';
import { sendAsCustomer } from '../cases/messages';
import type { Context } from '../context';
import { Refused, serverFault, unreadableRequest } from '../http/refusals';
import { checkInput } from '../http/schemas';

const namedFrameSchema = sendEventSchema.pick(['clientId']);

function parse(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    throw unreadableRequest(400);
  }
}

/** The `ack` or `refused` for one frame from the app. */
export async function answerFrame(
  context: Context,
  accountId: string,
  frame: string,
): Promise<ServerEvent> {
  let clientId: string | null = null;
  try {
    const input = parse(frame);
    ({ clientId } = checkInput(namedFrameSchema, input));
    const event = checkInput(sendEventSchema, input);
    const key = { accountId, id: event.caseId };
    const message = await sendAsCustomer(context, key, event);
    return { type: 'ack', clientId, message };
  } catch (error) {
    if (!(error instanceof Refused)) {
      context.log.error({ error }, 'frame failed');
    }
    const { body } = error instanceof Refused ? error : serverFault();
    const retryAfterSeconds =
      error instanceof TooManyAttempts ? error.waitSeconds : undefined;
    return { type: 'refused', clientId, ...body, retryAfterSeconds };
  }
}
