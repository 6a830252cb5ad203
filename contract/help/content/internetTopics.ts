import { ask, fix, show, support, topic } from './build';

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
      others: ask('Does the internet work on another device on your WiFi?', [
        ['Yes', 'only_this_phone-vpn'],
        ['No, or I have no other device', 'reconnect'],
      ]),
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
  topic(
    {
      id: 'slow_connection',
      category: 'internet',
      title: 'The internet is slow',
      summary: 'Pages crawl and videos stutter.',
      keywords: [
        'speed',
        'buffering',
        'lag',
        'streaming',
        'loading',
        'download',
      ],
    },
    {
      start: ask('Is it still slow when you stand next to the router?', [
        ['No, it is fast there', 'weak_wifi-place'],
        ['Yes', 'how'],
      ]),
      how: ask('Which is most like what you see?', [
        ['Everything is slow', 'busy'],
        ['Pages pause, then load quickly', 'names'],
        ['Chats work, but pages hang for good', 'stall'],
      ]),
      names: show('dns_slow', 'Looking up names may be the slow part.'),
      stall: show(
        'large_transfers_stall',
        'Large transfers may be getting stuck.',
      ),
      busy: ask('Is anything downloading, updating or backing up at home?', [
        ['Yes, or I am not sure', 'tips'],
        ['No', 'restart'],
      ]),
      tips: show('slow_internet', 'One busy device can slow down the rest.'),
      restart: fix(
        'restart_router',
        'A restart can help a router that has been busy for a long time.',
        'support',
      ),
      support: support(
        'We can measure your line from our side. Tell us at which times of day it is slow.',
      ),
    },
  ),
  topic(
    {
      id: 'keeps_dropping',
      category: 'internet',
      title: 'The connection keeps dropping',
      summary: 'It works now, but cuts out again and again.',
      keywords: [
        'drops',
        'disconnects',
        'unstable',
        'intermittent',
        'interruptions',
        'cuts out',
      ],
    },
    {
      start: ask(
        'When it drops, does the router itself lose its connection? Its line light would flash or go out.',
        [
          ['Yes, the router loses its connection', 'restarted', 'dropped'],
          ['No, the router stays connected', 'meanwhile', 'steady'],
          ['I do not know', 'note'],
        ],
        { fact: 'line_drops', drawing: 'router_lights' },
      ),
      restarted: ask(
        'Did someone restart or unplug the router at those times?',
        [
          ['No, it happened by itself', 'cables'],
          ['Yes, each time', 'note'],
        ],
      ),
      cables: ask(
        'Does the cable from the router to the wall sit firmly at both ends, with no extension lead?',
        [
          ['Yes', 'support'],
          ['No, or I am not sure', 'reseat'],
        ],
      ),
      reseat: show('line_down_unknown', 'A loose cable can make a line drop.'),
      support: support(
        'A line should not drop by itself during the day. Tell us, and we will look at it from our side.',
      ),
      meanwhile: ask(
        'Have you had a drop at a time when the router stayed connected?',
        [
          ['Yes', 'where'],
          ['No, or I am not sure', 'note'],
        ],
      ),
      where: ask('That points to the WiFi. Where does it drop?', [
        ['In some rooms only', 'weak_wifi-place'],
        ['On one device only', 'cannot_join_wifi-rejoin'],
        ['Everywhere, on all devices', 'wifi'],
      ]),
      wifi: fix(
        'restart_wifi',
        'Restarting the WiFi lets the router look for a quieter channel.',
        'wifi_support',
      ),
      wifi_support: support(
        'The router or the line may have a fault that the app cannot see. Tell us when it drops.',
      ),
      note: show('note_the_drops', 'We need to see a drop to tell the cause.'),
    },
  ),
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
      start: ask('Does the internet work on another device on the same WiFi?', [
        ['Yes, other devices work', 'vpn'],
        ['No, none of them works', 'no_internet-start'],
        ['I have no other device', 'vpn'],
      ]),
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
