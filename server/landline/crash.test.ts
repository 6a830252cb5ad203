import { startMailbox } from '../../simulator/mailbox';
import { jsonClient } from '../testing/client';
import { customerHelpers } from '../testing/customers';
import { startServerProcess } from '../testing/process';
import { createTestStorage } from '../testing/storage';

let storage, mailbox, server;
afterAll(async () => {
  await server?.stop('SIGKILL');
  await mailbox.close();
  await storage.remove();
});

test('an acknowledged activation, its link and session survive kill -9', async () => {
  storage = await createTestStorage();
  mailbox = await startMailbox();
  const env = {
    DATA_DIR: storage.dataDir,
    DATABASE_URL: storage.databaseUrl ?? '',
    SMTP_URL: mailbox.url,
  };
  server = await startServerProcess(env);
  const { addCustomer } = customerHelpers(server.url, server.desk, mailbox);
  const { contract, token } = await addCustomer();
  const activate = async routerSerial => {
    const request = jsonClient(server.url, {
      Authorization: `Bearer ${token}`,
    });
    const body = { activationCode: contract.activation_code, routerSerial };
    return (await request('POST', '/landline/activate', body)).body;
  };

  const { status, settings } = await activate('FIRST');
  await server.stop('SIGKILL');
  expect(status).toBe('active');

  server = await startServerProcess(env);
  expect(await activate('SECOND')).toMatchObject({
    errorCode: 'in_use_elsewhere',
  });
  expect(await activate('FIRST')).toMatchObject({ status, settings });
}, 180_000);
