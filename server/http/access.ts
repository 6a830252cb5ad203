import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import {
  findSession,
  type Session,
  type SessionContext,
} from '../signIn/sessions';
import { Refused } from './refusals';

type Access = 'public' | 'desk' | 'customer';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that does not say is for signed-in customers only. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on customers' routes only. */
    session: Session;
  }
}

export const accessOf = (config: FastifyContextConfig) =>
  config.access ?? 'customer';

const digest = (text: string) => createHash('sha256').update(text).digest();

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const unauthorized = (code: string, message: string) =>
  new Refused(401, { code, message }, { 'WWW-Authenticate': 'Bearer' });

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function accessGuard(context: SessionContext) {
  const deskDigest = digest(context.settings.deskToken);
  const guards: Record<Access, (request: FastifyRequest) => unknown> = {
    public() {},
    desk(request) {
      if (!timingSafeEqual(digest(bearerToken(request)), deskDigest)) {
        throw unauthorized('desk_token_required', 'Send the desk token.');
      }
    },
    async customer(request) {
      const token = bearerToken(request);
      const session = token && (await findSession(context, token));
      if (!session) {
        throw unauthorized('sign_in_required', 'Please sign in first.');
      }
      request.session = session;
    },
  };
  return async (request: FastifyRequest) => {
    if (!request.is404) {
      await guards[accessOf(request.routeOptions.config)](request);
    }
  };
}
