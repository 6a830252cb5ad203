import { array, mixed } from 'yup';
import { type Feedback, feedbackSchema } from '../../../contract/feedback';
import { ApiError } from '../api/api';
import { isoNow } from '../clock';
import { randomId } from '../randomId';
import { StorageError } from '../storage/storage';
import { createQueue } from '../tasks';
import type { HelpDependencies } from './help';

export function createFeedbackQueue({
  api,
  storage,
  device,
}: HelpDependencies) {
  const waiting = storage.open<Feedback[]>({
    key: 'feedback',
    schema: array(feedbackSchema).required(),
    initial: [],
  });
  const inOrder = createQueue();

  async function send(feedback: Feedback) {
    try {
      await api({ path: '/feedback', body: feedback, reply: mixed() });
    } catch (error) {
      // What the server will never take must not hold up the rest.
      if (!(error instanceof ApiError) || error.retryable) {
        throw error;
      }
    }
  }

  /** Sends what is waiting, and leaves the rest for the next call. */
  const flush = () =>
    inOrder(async () => {
      try {
        for (const feedback of waiting.get()) {
          await send(feedback);
          await waiting.update(all =>
            all.filter(({ id }) => id !== feedback.id),
          );
        }
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof StorageError)) {
          throw error;
        }
      }
    });

  /** Resolves once saved. It replaces an unsent answer on the same instruction. */
  async function giveFeedback(instructionId: string, helped: boolean) {
    const at = isoNow(device.clock);
    await waiting.update(all => [
      ...all.filter(other => other.instructionId !== instructionId),
      { id: randomId(device), instructionId, helped, at },
    ]);
    void flush();
  }

  return { giveFeedback, flush };
}
