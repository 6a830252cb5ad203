import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { StartError } from '../errors';

/**
 * Each claimant listens on a socket of its own in the folder, then looks for
 * another that answers. The kernel answers for a busy or suspended process and
 * stops at once for a killed one; a lock that expires by time can do neither.
 */
export async function lockFolder(folder: string) {
  const claims = join(resolve(folder), 'lock');
  await mkdir(claims, { recursive: true, mode: 0o700 }).catch(
    (cause: NodeJS.ErrnoException) => {
      throw new StartError(`Cannot use DATA_DIR ${folder} (${cause.code}).`);
    },
  );

  const ownClaim = randomBytes(6).toString('hex');
  const holder = createServer(socket => socket.destroy()).unref();
  async function unlock() {
    holder.close();
    await rm(join(claims, ownClaim), { force: true });
  }

  // A socket's path holds about 100 bytes, which the folder's own may exceed.
  const scratch = await mkdtemp(join(tmpdir(), 'lock-'));
  const shortcut = join(scratch, 'to');
  try {
    await symlink(claims, shortcut);
    await once(holder.listen(join(shortcut, ownClaim)), 'listening');
    const others = (await readdir(claims)).filter(name => name !== ownClaim);
    for (const claim of others) {
      if (await isHeld(join(shortcut, claim))) {
        throw new StartError(
          `Another server is using DATA_DIR ${folder}. Stop it, or set DATABASE_URL to run several.`,
        );
      }
      await rm(join(claims, claim), { force: true });
    }
    return unlock;
  } catch (error) {
    await unlock();
    throw error;
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function isHeld(socketPath: string) {
  const socket = connect(socketPath);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return code !== 'ECONNREFUSED' && code !== 'ENOENT';
  } finally {
    socket.destroy();
  }
}
