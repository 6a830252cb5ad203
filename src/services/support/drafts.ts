import { array, object, string } from 'yup';
import type { Storage } from '../storage/storage';

export const replyDraft = (caseId: string) => `reply/${caseId}`;

/** Text that was typed but not yet sent, kept apart by account. */
export function createDrafts(
  storage: Storage,
  signedInId: () => string | undefined,
) {
  const drafts = storage.open({
    key: 'supportDrafts',
    schema: array(
      object({ key: string().required(), text: string().required() }),
    ).required(),
    initial: [],
  });
  const keyFor = (name: string) => `${signedInId()}/${name}`;

  return {
    read: (name: string) =>
      drafts.get().find(({ key }) => key === keyFor(name))?.text,

    /** Never rejects: on a full disk the text is still in its field. */
    write(name: string, text: string) {
      const key = keyFor(name);
      return drafts
        .update(all => [
          ...all.filter(draft => draft.key !== key),
          ...(text ? [{ key, text }] : []),
        ])
        .catch(() => undefined);
    },
    clear: drafts.reset,
  };
}
