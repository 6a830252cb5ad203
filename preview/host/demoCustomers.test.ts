import { startTestServer } from '../../server/testing';
import {
  enrolDemoCustomers,
  isKnownToRegistrar,
  LETTERS,
} from './demoCustomers';

let server;
beforeAll(async () => {
  server = await startTestServer();
  const { url: serverUrl, settings, mailbox } = server;
  await enrolDemoCustomers({
    serverUrl,
    deskToken: settings.deskToken,
    mailbox,
  });
});
afterAll(() => server.close());

/** The refusal, the status, or whether each number registers. */
async function activate({ email, customerNumber, activationCode }) {
  const { request } = await server.signIn(email);
  await request('POST', '/account/customer-number', { customerNumber });
  const { body } = await request('POST', '/landline/activate', {
    activationCode,
    routerSerial: 'DEMO1',
  });
  const registered = body.settings?.map(settings =>
    isKnownToRegistrar({ ...settings, username: settings.user }),
  );
  return body.errorCode ?? registered ?? body.status;
}

test('each letter leads to the outcome that it is named for', async () => {
  expect(server.mailbox.messages).toEqual([]);
  const outcomes = {};
  for (const letter of LETTERS) {
    outcomes[letter.outcome] = await activate(letter);
  }
  expect(outcomes).toEqual({
    'One number': [true],
    'Several numbers': [true, true, true],
    'Porting next week': 'pending',
    'Code expired': 'expired',
    'No phone service': 'no_phone_service',
    'In use on another router': 'in_use_elsewhere',
    'Never registers': [false],
  });
});
