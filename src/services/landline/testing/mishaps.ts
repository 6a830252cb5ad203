import { ROUTER_ADDRESS } from '../../../../simulator/network/situation';

const never = () => new Promise(() => {});

/** Discovery's guesses fail anyway, so losing them would test nothing. */
function reachesSomeone({ url }) {
  const { hostname, port } = new URL(url);
  return hostname === ROUTER_ADDRESS
    ? !['5000', '1900', '49152'].includes(port)
    : !hostname.startsWith('127.0.178.');
}

/**
 * Spoils the phone's storage, keychain and network operations. Each mishap
 * strikes `after` operations later than the one before, across launches.
 */
export function createMishaps(planned) {
  const coming = planned.map(mishap => ({ ...mishap }));
  const struck = [];

  function due() {
    if (coming.length === 0 || coming[0].after-- > 0) {
      return null;
    }
    return coming.shift().kind;
  }

  /** A killed app gets no answer to anything, and can start nothing. */
  function forLaunch() {
    let isDead = false;
    let kill;
    const killed = new Promise(resolve => {
      kill = () => {
        isDead = true;
        resolve('killed');
      };
    });
    const whileAlive =
      work =>
      async (...args) => {
        const result = isDead ? null : await work(...args);
        return isDead ? never() : result;
      };
    const spoilt = (place, work, lost) =>
      whileAlive(async (...args) => {
        const kind = due();
        if (!kind) {
          return work(...args);
        }
        struck.push(`${place} ${kind}`);
        if (kind === 'kill_after' || kind === 'lose_reply') {
          await work(...args);
        }
        return kind.startsWith('kill') ? kill() : lost();
      });
    const spoiltStore = (place, store) =>
      Object.fromEntries(
        Object.entries(store).map(([name, work]) => [
          name,
          name === 'readAll'
            ? work
            : spoilt(place, work, () => Promise.reject(new Error('I/O'))),
        ]),
      );

    function alter(device) {
      const send = spoilt('network', device.send, () => ({
        failure: 'timeout',
      }));
      return {
        ...device,
        send: request =>
          (reachesSomeone(request) ? send : whileAlive(device.send))(request),
        keyValues: spoiltStore('storage', device.keyValues),
        keychain: spoiltStore('keychain', device.keychain),
        clock: { ...device.clock, sleep: whileAlive(device.clock.sleep) },
      };
    }
    return { alter, killed, kill };
  }

  return { forLaunch, struck };
}
