import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refused } from './refusals';

type Access = 'public' | 'desk' | 'customer';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that does not say is for signed-in customers only. */
    access?: Access;
  }
}

const digest = (text: string) => createHash('sha256').update(text).digest();

const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const unauthorized = (code: string, message: string) =>
  new Refused(401, { code, message }, { 'WWW-Authenticate': 'Bearer' });

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function accessGuard({ settings }: Pick<Context, 'settings'>) {
  const deskDigest = digest(settings.deskToken);
  const guards: Record<Access, (request: FastifyRequest) => unknown> = {
    public() {},
    desk(request) {
      if (!timingSafeEqual(digest(bearerToken(request)), deskDigest)) {
        throw unauthorized('desk_token_required', 'Send the desk token.');
      }
    },
    customer() {
      throw unauthorized('sign_in_required', 'Please sign in first.');
    },
  };
  return async (request: FastifyRequest) => {
    if (!request.is404) {
      await guards[request.routeOptions.config.access ?? 'customer'](request);
    }
  };
}
