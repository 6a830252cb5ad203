import { normalizeEmail } from '../../contract/account';
import type { Mailbox } from '../../simulator/mailbox';
import { jsonClient } from './client';

type Client = ReturnType<typeof jsonClient>;
type Columns = Record<string, string>;

/** Overrides that make a contract internet-only. */
export const NO_PHONE = {
  phone_number: '',
  sip_registrar: '',
  sip_user: '',
  sip_password: '',
};

async function succeed(call: ReturnType<Client>) {
  const { status, body } = await call;
  if (status !== 200) {
    throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Makes customers the way a provider and a phone do: through the API. */
export function customerHelpers(url: string, desk: Client, mailbox: Mailbox) {
  const guest = jsonClient(url);
  let contracts = 0;

  /**
   * Overrides use the contract file's columns. Each further argument is one
   * more row, given as its differences. Returns the first row.
   */
  async function addContract(overrides: Columns = {}, ...more: Columns[]) {
    const serial = String(++contracts).padStart(4, '0');
    const row = {
      customer_number: `K10${serial}`,
      email: `customer${serial}@example.com`,
      postcode: '01067',
      activation_code: `ABCDEFGH${serial}`,
      phone_number: `030231${serial}`,
      sip_registrar: 'sip.example.com',
      sip_user: `user${serial}`,
      sip_password: `sip-secret-${serial}`,
      ...overrides,
    };
    const rows = [row, ...more.map(changes => ({ ...row, ...changes }))];
    await succeed(desk('POST', '/desk/contracts', { rows }));
    return row;
  }

  /** The code in the newest mail to that address. */
  function mailedCode(email: string) {
    const mails = mailbox.messages.filter(
      ({ to }) => to === normalizeEmail(email),
    );
    const code = /\b\d{6}\b/.exec(mails.at(-1)?.text ?? '')?.[0];
    if (!code) {
      throw new Error(`No code was mailed to ${email}.`);
    }
    return code;
  }

  /** `request` sends the new session's token. */
  async function signIn(email: string) {
    await succeed(guest('POST', '/auth/otp/request', { email }));
    const { token }: { token: string } = await succeed(
      guest('POST', '/auth/otp/verify', { email, code: mailedCode(email) }),
    );
    const request = jsonClient(url, { Authorization: `Bearer ${token}` });
    return { token, request };
  }

  /** A new contract whose owner is signed in and linked. */
  async function addCustomer(overrides: Columns = {}, ...more: Columns[]) {
    const contract = await addContract(overrides, ...more);
    const session = await signIn(contract.email);
    await succeed(
      session.request('POST', '/account/customer-number', {
        customerNumber: contract.customer_number,
      }),
    );
    return { contract, ...session };
  }

  return { addContract, mailedCode, signIn, addCustomer };
}
