import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { PhoneSettings } from '../../../contract/landline';
import type { Keychain } from '../ports';

const CODE = 'landline/code';
const REWRITES = 'landline/rewrites';

export type Secrets = ReturnType<typeof secretsOf>;

export async function forgetSecrets(keychain: Keychain) {
  await keychain.remove(CODE);
  await keychain.remove(REWRITES);
}

/** The owner's keychain entries. Another owner's read as absent. */
export function secretsOf(keychain: Keychain, owner: string) {
  async function read(name: string) {
    const [writer, ...values] = (await keychain.read(name))?.split('\n') ?? [];
    return writer === owner ? values : [];
  }
  const write = (name: string, values: string[]) =>
    keychain.write(name, [owner, ...values].join('\n'));

  // A password that Support has corrected deserves a rewrite of its own.
  const mark = (serial: string, { number, password }: PhoneSettings) =>
    bytesToHex(sha256(`${serial} ${number} ${password}`));

  return {
    readCode: async () => (await read(CODE))[0] ?? null,
    keepCode: (code: string) => write(CODE, [code]),
    forgetCode: () => keychain.remove(CODE),

    /** False when these settings have had their one rewrite. */
    async claimRewrite(serial: string, settings: PhoneSettings) {
      const marks = await read(REWRITES);
      if (marks.includes(mark(serial, settings))) {
        return false;
      }
      await write(REWRITES, [...marks, mark(serial, settings)]);
      return true;
    },
    async returnRewrite(serial: string, settings: PhoneSettings) {
      const marks = await read(REWRITES);
      await write(
        REWRITES,
        marks.filter(one => one !== mark(serial, settings)),
      );
    },
    forgetRewrites: () => keychain.remove(REWRITES),
  };
}
