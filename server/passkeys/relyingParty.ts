import type { Settings } from '../settings';
import { passkeyRefusal } from './refusals';

const LOCALHOST = /^http:\/\/localhost(:\d+)?$/;

const androidOrigin = (fingerprint: string) => {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
};

export function relyingParty({
  publicUrl,
  androidCertificates = [],
}: Settings) {
  if (!publicUrl) {
    throw passkeyRefusal('passkeys_unavailable');
  }
  const { hostname, origin } = new URL(publicUrl);
  const origins = [
    origin,
    // iOS names the domain without a port.
    `https://${hostname}`,
    ...androidCertificates.map(androidOrigin),
  ];
  return {
    id: hostname,
    /** On localhost any port will do, since a preview takes a free one. */
    accepts: (claimed: string) =>
      origins.includes(claimed) ||
      (hostname === 'localhost' && LOCALHOST.test(claimed)),
  };
}
