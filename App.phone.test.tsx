import './src/device/testing/wholePhone';
import './src/device/testing/hermes';
import { Platform } from 'react-native';
import App from './App';
import {
  fill,
  launch,
  quit,
  see,
  seeView,
  strayTexts,
  tap,
} from './src/device/testing/customer';
import {
  askHome,
  startRemoteHome,
  stopRemoteHome,
} from './src/device/testing/remoteHome';
import { SHARED_SCREENS, TABS } from './src/navigation/screens';

const mockVisited = new Set();
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  function useRoute() {
    const route = actual.useRoute();
    mockVisited.add(route.name);
    return route;
  }
  return { ...actual, useRoute };
});

const openTab = name => tap(new RegExp(`^\\W*${name}(, tab.*)?$`));
const complaints = [];
let contract, label;

beforeAll(async () => {
  // The app runs by itself on real timers, as it does on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
  await startRemoteHome();
  contract = await askHome('addContract');
  label = await askHome('label');
  launch(<App />);
});

afterAll(async () => {
  quit();
  await stopRemoteHome();
});

const expectNoComplaints = () =>
  expect([...complaints.splice(0), ...strayTexts]).toEqual([]);

// One customer's visit: each step starts where the one before it ended.
describe(`the whole app on ${Platform.OS}`, () => {
  test('starts, and finds a healthy connection', async () => {
    expect(global).not.toHaveProperty('TextDecoder');
    await tap('Continue without account');
    await tap('Check connection');
    await see('Your connection is working');
    await tap('Back');
    expectNoComplaints();
  });

  test('signs in and opens a case', async () => {
    await openTab('Support');
    await tap('Sign in to open a case');
    await fill('E-mail address', contract.email);
    await tap('Send code');
    await see('Enter your code');
    await fill('Six-digit code', await askHome('mailedCode', contract.email));
    await tap('Sign in');
    await fill('Customer number', contract.customer_number);
    await tap('Link customer number');
    await tap('New case');
    await tap(/Something else/);
    await fill('Description', 'Slow every evening.');
    await fill('Callback number (optional)', '030 23125 111');
    await tap('Send case');
    await see('Open');
    expectNoComplaints();
  });

  test('logs in to the router and shares the WiFi', async () => {
    await openTab('Router');
    await tap('Enter router password');
    await fill('Router password', label.password);
    await tap('Continue');
    await see(label.ssid);
    await openTab('Home');
    await tap(/Share WiFi/);
    await tap(/Guest WiFi/);
    await see(/^On. Guests scan/);
    await seeView('RNSVGPath');
    await tap('Back');
    expectNoComplaints();
  });

  test('measures a room', async () => {
    await tap(/Optimize WiFi/);
    await tap('New session');
    await tap('Create session');
    await fill('Room name', 'Küche');
    await tap('Add room');
    await tap('Measure');
    await see('Measure again');
    await tap('Back');
    await tap('Back');
    expectNoComplaints();
  });

  test('shows a promotion', async () => {
    await openTab('More');
    await tap(/Promotions/);
    await tap(/Offer faster/);
    await seeView('NativeWebView');
    expectNoComplaints();
  });

  test('starts the wizard', async () => {
    await openTab('Home');
    await tap(/Setup wizard/);
    await seeView('Camera');
    await tap('Back');
    expectNoComplaints();
  });

  test('searches the help, and activates the landline', async () => {
    await openTab('Help');
    await fill('Search help', 'no internet');
    await tap(/No internet at all/);
    await see(/Still not working/);
    await tap('Back');
    await openTab('Router');
    await tap('Set up or restore');
    await fill('Activation code', contract.activation_code);
    await tap('Activate landline');
    await see('My phone is connected');
    expectNoComplaints();
  });

  test('leads from a fault to its instruction and its fix', async () => {
    await askHome('setFaults', ['no_session']);
    await openTab('Home');
    await tap('Check connection');
    await tap('Show me what to do');
    await see('Did this help?');
    await tap('Back');
    await tap('Fix automatically');
    await tap('Reconnect now');
    await see('That worked.');
    expectNoComplaints();
  });

  test('has shown every screen', () => {
    const screens = [
      ...TABS.map(tab => tab.name),
      ...Object.keys(SHARED_SCREENS),
      'SignIn',
    ];
    expect(screens.filter(name => !mockVisited.has(name))).toEqual([]);
  });
});
