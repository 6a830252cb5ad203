import { createFakeClock } from '../../../testing/fakeClock';
import { secondNumber, withProvider, writesTo } from './testing/customer';
import { startKamailio } from './testing/kamailio';

const { server, arrive } = withProvider();
let kamailio;
beforeAll(async () => {
  kamailio = await startKamailio();
});
afterAll(() => kamailio?.close());

async function arriveAtKamailio(options = {}) {
  const clock = createFakeClock();
  const answers = [];
  async function register(account) {
    const accepted =
      account.registrar === 'sip.example.com' &&
      (await clock.during(kamailio.register(account)));
    answers.push(accepted);
    return accepted;
  }
  return { ...(await arrive({ ...options, clock, register })), answers };
}

test('each number registers with what the app wrote', async () => {
  const second = secondNumber();
  const app = await arriveAtKamailio({ more: [second] });
  for (const row of [app.contract, second]) {
    await kamailio.provision(row.sip_user, row.sip_password);
  }
  await app.sendCode();
  expect(app.view().status).toBe('active');
  expect(app.answers).toEqual([true, true]);
  expect(await kamailio.bindings()).toContain(app.contract.sip_user);
  expect(await kamailio.bindings()).toContain(second.sip_user);
});

test('a wrong password is rewritten once, until the provider corrects it', async () => {
  const app = await arriveAtKamailio();
  const { contract, home, landline } = app;
  await kamailio.provision(contract.sip_user, 'the-real-one');
  await app.sendCode();
  await landline.resume();
  expect(app.view()).toMatchObject({
    status: 'failed',
    stage: { name: 'not_registered', cause: 'unexplained' },
  });
  expect(writesTo(home)).toHaveLength(2);
  expect(app.answers).toEqual([false, false]);
  expect(await kamailio.bindings()).not.toContain(contract.sip_user);

  await server().addContract({ ...contract, sip_password: 'the-real-one' });
  await landline.resume();
  expect(app.view().status).toBe('active');
  expect(await kamailio.bindings()).toContain(contract.sip_user);
});
