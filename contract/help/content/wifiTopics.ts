import { ask, fix, radios, show, support, topic } from './build';

export const wifiTopics = [
  topic(
    {
      id: 'cannot_join_wifi',
      category: 'wifi',
      title: 'I cannot join the WiFi',
      summary: 'The network is missing, or turns me away.',
      keywords: [
        'connect',
        'not found',
        'wireless',
        'network',
        'SSID',
        'IP address',
      ],
    },
    {
      start: ask(
        'Stand next to the router. Is your network in the device’s WiFi list?',
        [
          ['Yes', 'message'],
          ['No', 'others'],
        ],
      ),
      others: ask('Can other devices see it?', [
        ['Yes', 'some_devices_lost_wifi-bands'],
        ['No, or I have no other device', 'switch_on'],
      ]),
      switch_on: show('no_wifi', 'The router’s WiFi may be switched off.'),
      message: ask('What happens when you try to join?', [
        ['It says the password is wrong', 'wifi_password-find'],
        ['It hangs at “obtaining IP address”', 'address'],
        ['It joins, but there is no internet', 'only_this_phone-start'],
        ['Something else', 'rejoin'],
      ]),
      address: show(
        'wifi_no_address',
        'The router is not giving out an address.',
      ),
      rejoin: show('rejoin_wifi', 'Let the device start afresh.'),
    },
  ),
  topic(
    {
      id: 'weak_wifi',
      category: 'wifi',
      title: 'The WiFi is weak in some rooms',
      summary: 'Few bars, or no signal upstairs.',
      keywords: [
        'signal',
        'range',
        'coverage',
        'repeater',
        'extender',
        'mesh',
        'dead spot',
      ],
    },
    {
      start: ask('Does it work well in the room where the router is?', [
        ['Yes', 'place'],
        ['No, it is poor there too', 'restart'],
      ]),
      place: show('weak_signal', 'The signal is fading on its way to you.'),
      restart: fix(
        'restart_router',
        'A restart renews the WiFi, and lets the router look for a quieter channel.',
        'support',
      ),
      support: support(
        'WiFi should be strong next to the router. Tell us, so that we can look at the router and the line.',
      ),
    },
  ),
  topic(
    {
      id: 'some_devices_lost_wifi',
      category: 'wifi',
      title: 'Some devices lost the WiFi',
      summary: 'The printer or TV dropped out, but the rest work.',
      keywords: [
        '2.4 GHz',
        '5 GHz',
        'band',
        'smart plug',
        'camera',
        'speaker',
        'old device',
        'missing',
      ],
    },
    {
      start: ask(
        'Was the WiFi name or password changed recently, or the router replaced?',
        [
          ['No, or I am not sure', 'bands'],
          ['Yes', 'cannot_join_wifi-rejoin'],
        ],
      ),
      bands: radios(
        'Your router sends WiFi on more than one band, and some devices can use only one of them. Let’s see whether a band is off.',
        'by_hand',
      ),
      by_hand: show(
        'wifi_band_by_hand',
        'A setting on the router may be keeping them out.',
      ),
    },
  ),
  topic(
    {
      id: 'wifi_password',
      category: 'wifi',
      title: 'Find or change the WiFi password',
      summary: 'Look it up, or choose a new name or password.',
      keywords: [
        'forgot',
        'lost',
        'network key',
        'passphrase',
        'rename',
        'SSID',
      ],
    },
    {
      start: ask('What would you like to do?', [
        ['Find my WiFi password', 'find'],
        ['Change the name or password', 'change'],
      ]),
      find: show('find_wifi_password', 'There are three places to look.'),
      change: show(
        'change_wifi_by_hand',
        'Try this app’s Router tab first. If it cannot change your router, do it this way.',
      ),
    },
  ),
  topic(
    {
      id: 'guest_wifi',
      category: 'wifi',
      title: 'WiFi for guests',
      summary: 'Let visitors online without your own password.',
      keywords: ['share', 'visitor', 'friends', 'QR code'],
    },
    {
      start: ask('How would you like to set it up?', [
        ['With this app', 'app'],
        ['On the router’s own settings page', 'by_hand'],
      ]),
      app: show('share_with_guests', 'This takes about a minute.'),
      by_hand: show(
        'guest_wifi_by_hand',
        'You need the router password for this.',
      ),
    },
  ),
];
