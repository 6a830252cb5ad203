import { NO_PHONE } from '../server/testing/customers';
import { expect, shot, test } from './testing';
import { enterCustomerNumber, signIn } from './testing/account';
import { button, tap } from './testing/app';
import {
  activate,
  codeField,
  NEVER_REGISTERS,
  numbersIn,
  openLandline,
  passTestCall,
  QUICK_HOME,
  reachCode,
  sees,
  sendCode,
  text,
  waitOut,
} from './testing/landline';

test.use({ homeOptions: QUICK_HOME });

/** For kinds of router that the simulator does not have. */
async function rewordRouter(page, from, to) {
  await page.routeWebSocket(/./, phone => {
    phone
      .connectToServer()
      .onMessage(message => phone.send(String(message).replaceAll(from, to)));
  });
  await page.reload();
}

test('a router without telephony says so before the code', async ({
  page,
  server,
  home,
}) => {
  await rewordRouter(page, 'X_VoIP', 'X_Other');
  const contract = await server.addContract();
  await signIn(page, server, contract);
  await openLandline(page);
  await sees(page, 'This router shows no phone function');
  await shot(page, 'landline-no-telephony');
  await tap(page, 'Enter the settings by hand');
  await sendCode(page, contract.activation_code);
  await expect(text(page, 'router or phone adapter')).toBeVisible();
  expect(numbersIn(home)).toEqual([]);
});

test('a router that takes only a dialled code asks for no button', async ({
  page,
  server,
  home,
}) => {
  await rewordRouter(page, 'button,dtmf', 'dtmf');
  home.router.update({ secondFactor: { mode: 'phone_writes' } });
  await activate({ page, server, home });
  await sees(page, 'Confirm on a connected phone');
  await expect(text(page, '*14048')).toBeVisible();
  await shot(page, 'landline-dial');
  home.router.pressButton();
  await sees(page, 'Connect your phone');
});

test('an unknown router password leads to the settings by hand', async ({
  page,
  server,
  home,
}) => {
  const contract = await server.addContract();
  await signIn(page, server, contract);
  await openLandline(page);
  await sees(page, 'Router password needed');
  await shot(page, 'landline-password');
  await tap(page, 'Enter the settings by hand');
  await sendCode(page, contract.activation_code);
  await expect(text(page, contract.sip_user)).toBeVisible();
  await shot(page, 'landline-no-password');
  await tap(page, 'I have entered them');
  await passTestCall(page);
  await expect(text(page, 'Confirmed by you')).toBeVisible();
  expect(numbersIn(home)).toEqual([]);
});

test('a link that support undid is made again, and the code goes on', async ({
  page,
  server,
  home,
}) => {
  const { customer_number, activation_code } = await reachCode({
    page,
    server,
    home,
  });
  await server.desk('DELETE', `/desk/contracts/${customer_number}/link`);
  await sendCode(page, activation_code);
  await sees(page, 'Add your customer number');
  await shot(page, 'landline-link');
  await tap(page, 'Add customer number');
  await enterCustomerNumber(page, customer_number);
  await sees(page, 'Connect your phone');
});

test('a landline that was ordered after a refusal can be activated', async ({
  page,
  server,
  home,
}) => {
  const contract = await activate({ page, server, home }, NO_PHONE);
  await sees(page, 'Your contract has no landline');
  const { customer_number, email } = contract;
  const ordered = await server.addContract({ customer_number, email });
  await tap(page, 'I have a new code');
  await sendCode(page, ordered.activation_code);
  await sees(page, 'Connect your phone');
});

test('settings that were typed wrongly are pointed out', async ({
  page,
  server,
  home,
}) => {
  home.router.update({ faults: { refusePhoneWrites: true } });
  const { phone_number } = await activate({ page, server, home });
  await tap(page, 'I have entered them');
  await expect(text(page, `does not show ${phone_number}`)).toBeVisible();
  await shot(page, 'landline-not-found');
});

test('a confirmation that runs out can be tried again', async ({
  page,
  server,
  home,
}) => {
  home.router.update({ secondFactor: { mode: 'phone_writes' } });
  const contract = await reachCode({ page, server, home });
  await page.clock.install();
  await sendCode(page, contract.activation_code);
  await sees(page, 'Press a button on your router');
  await waitOut(page, 'The time to confirm ran out');
  await shot(page, 'landline-button-expired');
  await tap(page, 'Try again');
  await sees(page, 'Press a button on your router');
  home.router.pressButton();
  await sees(page, 'Connect your phone');
});

test('a full disk is named, and the step goes on afterwards', async ({
  page,
  server,
  home,
}) => {
  const contract = await reachCode({ page, server, home });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error('The disk is full');
    };
  });
  await sendCode(page, contract.activation_code);
  await sees(page, 'That did not work');
  await shot(page, 'landline-error');
  await tap(page, 'Try again');
  await expect(codeField(page)).not.toBeEmpty();
  await tap(page, 'Activate landline');
  await sees(page, 'Connect your phone');
});

test.describe('when the router does not register', () => {
  test.use({ homeOptions: NEVER_REGISTERS });

  test('lost internet is named as the reason', async ({
    page,
    server,
    home,
  }) => {
    const contract = await reachCode({ page, server, home });
    await page.clock.install();
    await sendCode(page, contract.activation_code);
    await sees(page, 'Your router is connecting');
    await home.setFaults(['no_session']);
    await waitOut(page, 'Your landline is not connected yet');
    await expect(text(page, 'but no internet')).toBeVisible();
    await expect(button(page, 'Check connection')).toBeVisible();
    await shot(page, 'landline-no-internet');
  });
});
