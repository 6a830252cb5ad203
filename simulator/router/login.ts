import { createHash, randomBytes } from 'node:crypto';
import type { LoginHeader } from './soap';
import type { RouterState } from './state';
import type { RouterCall } from './types';

const DIGEST_REALM = 'HTTPS Access';
const HEADER_REALM = 'F!Box SOAP-Auth';
const MAX_NONCES = 256;

interface Attempt {
  verdict: RouterCall['login'];
  user?: string;
}

function md5(...parts: (string | undefined)[]): string {
  return createHash('md5').update(parts.join(':')).digest('hex');
}

function digestFields(header: string): Record<string, string | undefined> {
  return Object.fromEntries(
    [...header.matchAll(/\b(\w+)=(?:"((?:[^"\\]|\\.)*)"|([^\s,]*))/g)].map(
      ([, name, quoted, bare]) => [
        name,
        quoted?.replace(/\\(.)/g, '$1') ?? bare,
      ],
    ),
  );
}

/** HTTP digest and the login inside the SOAP header. A stale nonce counts as no attempt. */
export class Login {
  /** Each with the highest count it was used with. */
  private readonly nonces = new Map<string, number>();

  constructor(private readonly state: RouterState) {}

  forgetNonces(): void {
    this.nonces.clear();
  }

  digestChallenge(): string {
    const nonce = this.issue(DIGEST_REALM);
    return `Digest realm="${DIGEST_REALM}",nonce="${nonce}",algorithm=MD5,qop="auth"`;
  }

  checkDigest(authorization: string | undefined, path: string): Attempt {
    if (!authorization?.startsWith('Digest ')) {
      return { verdict: 'none' };
    }
    const { username, realm, nonce, uri, nc, cnonce, qop, response } =
      digestFields(authorization);
    const key = `${realm}:${nonce}`;
    const count = /^[0-9a-f]{8}$/.test(nc ?? '') ? Number(`0x${nc}`) : 0;
    if (realm !== DIGEST_REALM || count <= (this.nonces.get(key) ?? Infinity)) {
      return { verdict: 'none' };
    }
    this.nonces.set(key, count);
    const secret = md5(username, realm, this.state.login.password);
    const expected = md5(secret, nonce, nc, cnonce, 'auth', md5('POST', path));
    return this.judge(
      username,
      response === expected && uri === path && qop === 'auth',
    );
  }

  headerChallenge(accepted: boolean): LoginHeader {
    return {
      name: accepted ? 'NextChallenge' : 'Challenge',
      fields: {
        Status: accepted ? 'Authenticated' : 'Unauthenticated',
        Nonce: this.issue(HEADER_REALM),
        Realm: HEADER_REALM,
      },
    };
  }

  checkHeader({ Nonce, Auth, UserID, Realm }: Record<string, string>): Attempt {
    if (Realm !== HEADER_REALM || !this.nonces.delete(`${Realm}:${Nonce}`)) {
      return { verdict: 'none' };
    }
    const secret = md5(UserID, Realm, this.state.login.password);
    return this.judge(UserID, Auth === md5(secret, Nonce));
  }

  /** Without named users the router asks for the password alone, under any name. */
  private judge(user: string | undefined, proofHolds: boolean): Attempt {
    const { users } = this.state.login;
    const known = user && (users.length === 0 || users.includes(user));
    return { verdict: known && proofHolds ? 'accepted' : 'refused', user };
  }

  private issue(realm: string): string {
    const nonce = randomBytes(8).toString('hex').toUpperCase();
    this.nonces.set(`${realm}:${nonce}`, 0);
    const [oldest] = this.nonces.keys();
    if (oldest && this.nonces.size > MAX_NONCES) {
      this.nonces.delete(oldest);
    }
    return nonce;
  }
}
