import ipaddr from 'ipaddr.js';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import type { Network } from '../services/ports/network';

const zeroconf = new Zeroconf();

/** The phone runs one scan at a time, so its last user stops it. */
let users = 0;

export const browseRouters: Network['browseRouters'] = (onFound, signal) => {
  if (signal.aborted) {
    return;
  }
  // IPv6 is left out: a link-local address needs a zone, which a URL cannot hold.
  const report = ({ addresses = [], port }: Service) =>
    addresses
      .filter(address => ipaddr.IPv4.isValidFourPartDecimal(address))
      .forEach(host => onFound({ host, port }));

  users += 1;
  zeroconf.on('resolved', report);
  signal.addEventListener('abort', () => {
    users -= 1;
    zeroconf.removeListener('resolved', report);
    if (users === 0) {
      zeroconf.stop();
    }
  });
  // Starting over makes routers that were already found show up again.
  zeroconf.scan('tr064', 'tcp', 'local.');
};
