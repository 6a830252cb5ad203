import { ask, fix, show, support, topic } from './build';
import { unsteadyTopics } from './unsteadyTopics';

const askAboutOutage = (otherwise: string) =>
  ask(
    'Have we reported an outage in your area?',
    [
      ['Yes', 'no_internet-outage', 'yes'],
      ['Not that I know of', otherwise, 'no'],
    ],
    { fact: 'outage_reported' },
  );

export const internetTopics = [
  topic(
    {
      id: 'no_internet',
      category: 'internet',
      title: 'No internet at all',
      summary: 'Websites and apps do not load.',
      keywords: [
        'offline',
        'down',
        'dead',
        'connection',
        'not working',
        'broadband',
        'DSL',
        'cable',
        'fibre',
        'fiber',
      ],
    },
    {
      start: askAboutOutage('wifi'),
      outage: show('outage', 'The fault is on our side.'),
      wifi: ask(
        'Is this phone connected to your home WiFi?',
        [
          ['Yes', 'light', 'yes'],
          ['No, or I am not sure', 'join', 'no'],
        ],
        { fact: 'on_home_wifi' },
      ),
      join: show('no_wifi', 'First get this phone onto your WiFi.'),
      light: ask(
        'What is the router’s line light doing? It may be marked “DSL”, “Cable”, “Fibre” or “Internet”.',
        [
          ['It stays on', 'cause', 'up'],
          ['It is flashing', 'syncing', 'syncing'],
          ['It is off or red', 'socket', 'down'],
          ['The router has no lights at all', 'router_dark-power'],
          ['The check found a break in the line', 'break', 'broken'],
        ],
        { fact: 'line_state', drawing: 'router_lights' },
      ),
      syncing: show('line_syncing', 'The router is looking for its signal.'),
      break: show('cable_break', 'The wire needs attention.'),
      socket: ask(
        'How is your router connected to the wall?',
        [
          ['By a thin cable to a phone socket', 'dsl', 'dsl'],
          ['By a round cable to a TV socket', 'cable', 'cable'],
          ['By a very thin fibre cable', 'fibre', 'fibre'],
          ['Through a second box, a modem', 'modem', 'modem'],
          ['I am not sure', 'unknown'],
        ],
        { fact: 'line_kind' },
      ),
      dsl: show('line_down', 'The router has no signal.'),
      cable: show('line_down_cable', 'The router has no signal.'),
      fibre: show('line_down_fibre', 'The router has no signal.'),
      modem: show('line_down_modem', 'The router has no signal.'),
      unknown: show('line_down_unknown', 'The router has no signal.'),
      cause: ask(
        'Did the connection check name one of these causes?',
        [
          ['No, or I have not checked', 'others', 'none'],
          ['The internet login is refused', 'login', 'login_rejected'],
          ['The account is switched off', 'blocked', 'account_blocked'],
          ['Connected, but nothing gets through', 'silent', 'no_route'],
          [
            'Websites are not found, hang or show another page',
            'some_sites_fail-start',
            'websites',
          ],
        ],
        { fact: 'lasting_cause' },
      ),
      login: show('login_rejected', 'The router’s login needs correcting.'),
      blocked: show('account_blocked', 'We need to look at your account.'),
      silent: ask(
        'Is there a second box, a modem, between the router and the wall?',
        [
          ['Yes', 'behind_modem', 'yes'],
          ['No', 'no_route', 'no'],
        ],
        { fact: 'has_modem' },
      ),
      behind_modem: show('modem_lights', 'The fault may be behind the modem.'),
      no_route: show('no_route', 'The fault may be outside your home.'),
      others: ask(
        'Does the internet work on another device on your WiFi?',
        [
          ['Yes', 'only_this_phone-vpn'],
          ['No, or I have no other device', 'reconnect', 'no'],
        ],
        { fact: 'other_devices_work' },
      ),
      reconnect: fix(
        'reconnect',
        'Let the router reconnect to our network. It is quick, and often enough.',
        'restart',
      ),
      restart: fix(
        'restart_router',
        'The next step is to restart the router, once.',
        'support',
      ),
      support: support(
        'You have tried what can be done at home. There may be a fault that we do not know of yet, so please tell us.',
      ),
    },
  ),
  ...unsteadyTopics,
  topic(
    {
      id: 'only_this_phone',
      category: 'internet',
      title: 'Only this phone has no internet',
      summary: 'It is on the WiFi, but nothing loads.',
      keywords: [
        'VPN',
        'private DNS',
        'ad blocker',
        'one device',
        'mobile',
        'iPhone',
        'Android',
      ],
    },
    {
      start: ask(
        'Does the internet work on another device on the same WiFi?',
        [
          ['Yes, other devices work', 'vpn'],
          ['No, none of them works', 'no_internet-start', 'no'],
          ['I have no other device', 'vpn'],
        ],
        { fact: 'other_devices_work' },
      ),
      vpn: ask('Does this phone use a VPN, an ad blocker or “Private DNS”?', [
        ['Yes, or I am not sure', 'switch_off'],
        ['No', 'cannot_join_wifi-rejoin'],
      ]),
      switch_off: show(
        'vpn_and_private_dns',
        'A setting on this phone is the likely cause.',
      ),
    },
  ),
  topic(
    {
      id: 'some_sites_fail',
      category: 'internet',
      title: 'Some websites or apps do not load',
      summary: 'Others work, or the wrong page appears.',
      keywords: [
        'DNS',
        'server not found',
        'blocked',
        'redirect',
        'email',
        'browser',
      ],
    },
    {
      start: ask('What happens when you try?', [
        ['One website or app fails, the rest work', 'one'],
        ['The browser says “server not found”', 'names'],
        ['A sign-in page appears instead', 'portal'],
        ['Every address opens the same notice', 'notice'],
        ['Pages start to load, then hang', 'slow_connection-stall'],
      ]),
      one: show('one_site_fails', 'The fault may be with that service.'),
      names: show('dns_failed', 'Names are not being looked up.'),
      portal: show('captive_portal', 'Something wants you to sign in first.'),
      notice: show('dns_hijacked', 'Something is redirecting you.'),
    },
  ),
  topic(
    {
      id: 'neighbours_offline',
      category: 'internet',
      title: 'My neighbours are offline too',
      summary: 'It looks like an outage in the area.',
      keywords: [
        'outage',
        'neighbors',
        'street',
        'area',
        'fault',
        'maintenance',
        'storm',
        'report',
      ],
    },
    {
      start: askAboutOutage('power'),
      power: ask(
        'Is there a power cut in your street, or was there one in the last hour?',
        [
          ['No', 'report'],
          ['Yes', 'after_power_cut'],
        ],
      ),
      report: support(
        'There may be an outage that we do not know of yet. Please tell us your street and when it began. Leave your router on.',
      ),
      after_power_cut: support(
        'Our equipment in the street needs power too, and can take a while to return. Leave your router plugged in. If you stay offline once the power is back, please tell us.',
      ),
    },
  ),
];
