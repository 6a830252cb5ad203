import { nullOn, RouterError } from '../errors';
import { callWithoutLogin, required } from '../soap';
import { childrenOf, parseXml } from '../xml';
import type { Session } from './session';

/** Routers without user accounts take any name; this is the customary one. */
const ANY_USER = 'dslf-config';

/** Most owners do not know that their router made an account for them. */
async function findUser(session: Session) {
  const reply = await callWithoutLogin(session.device, {
    service: session.service('LANConfigSecurity'),
    action: 'X_AVM-DE_GetUserList',
  }).catch(nullOn('unsupported'));
  const list = reply && required(reply['X_AVM-DE_UserList']).trim();
  const users = list ? childrenOf(parseXml(list, 'List'), 'Username') : [];
  const lastUsed = users.find(user => user.attributes.last_user === '1');
  if (!lastUsed && users.length > 1) {
    const userNames = users.map(user => user.text);
    throw new RouterError('user_needed', { userNames });
  }
  return (lastUsed ?? users[0])?.text || ANY_USER;
}

export async function checkLogin(
  session: Session,
  password: string,
  userName?: string,
) {
  const login = {
    user: userName?.trim() || (await findUser(session)),
    password,
  };
  await session.tryLogin(
    login,
    session.service('LANConfigSecurity'),
    'X_AVM-DE_GetCurrentUser',
  );
  return login;
}
