import { ValidationError } from 'yup';
import { t } from '../i18n';
import { ApiError } from './api/api';
import { RouterError } from './router/errors';
import { StorageError } from './storage/storage';

/** What went wrong and what to do about it, in words for the customer. */
export function describeError(error: unknown): string {
  if (error instanceof RouterError) {
    const { triesLeft } = error.details;
    return error.kind === 'wrong_password' && triesLeft
      ? t('router.login.triesLeft', { count: triesLeft })
      : t(`router.errors.${error.kind}`);
  }
  if (error instanceof ApiError) {
    const unanswered = error.status === null;
    return (
      error.refusal?.message ??
      t(unanswered ? 'common.errors.offline' : 'common.errors.server')
    );
  }
  if (error instanceof ValidationError) {
    return error.message;
  }
  return t(
    error instanceof StorageError
      ? 'common.errors.storage'
      : 'common.errors.unexpected',
  );
}
