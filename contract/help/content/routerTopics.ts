import { ask, fix, show, support, topic } from './build';

export const routerTopics = [
  topic(
    {
      id: 'router_dark',
      category: 'router',
      title: 'The router’s lights look wrong',
      summary: 'They are off, red or flashing.',
      keywords: ['LED', 'blinking', 'power', 'dark', 'modem', 'LOS'],
    },
    {
      start: ask(
        'What do you see?',
        [
          ['No lights at all', 'power'],
          ['The line light is flashing', 'no_internet-syncing'],
          ['The line light is off', 'no_internet-socket'],
          [
            'A red light on a second box, the modem',
            'no_internet-behind_modem',
          ],
          ['Something else', 'lights'],
        ],
        { drawing: 'router_lights' },
      ),
      power: show('router_no_power', 'The router seems to have no power.'),
      lights: show('router_lights', 'Here is what each light means.'),
    },
  ),
  topic(
    {
      id: 'restart_router',
      category: 'router',
      title: 'Restart the router',
      summary: 'Safely, without losing any settings.',
      keywords: ['reboot', 'reset', 'factory', 'frozen', 'turn off and on'],
    },
    {
      start: ask('How would you like to restart it?', [
        ['From this app, with the router password', 'app'],
        ['By its power plug', 'plug'],
        ['I was thinking of a factory reset', 'reset'],
      ]),
      app: fix(
        'restart_router',
        'The app restarts the router and tells you when it is back.',
        'plug',
      ),
      plug: show('power_plug_restart', 'This works with every router.'),
      reset: support(
        'Please talk to us first. A factory reset erases your internet, WiFi and phone settings, and it cannot mend a fault on the line.',
      ),
    },
  ),
  topic(
    {
      id: 'router_access',
      category: 'router',
      title: 'The app cannot reach my router',
      summary: 'It is not found, or the router password is refused.',
      keywords: [
        'admin',
        'login',
        'forgot',
        'permission',
        'settings page',
        'FRITZ!Box',
        'UPnP',
      ],
    },
    {
      start: ask('What does the app say?', [
        ['The router was not found', 'not_found'],
        ['It needs the router password', 'password'],
        ['The router does not allow it', 'allow'],
        ['It needs a permission on this phone', 'permission'],
      ]),
      not_found: show(
        'router_not_found',
        'The phone may be on another network.',
      ),
      password: show(
        'find_router_password',
        'It is usually printed on the router.',
      ),
      allow: show(
        'allow_router_access',
        'One setting on the router opens the door.',
      ),
      permission: show('permission_denied', 'You can allow this in Settings.'),
    },
  ),
  topic(
    {
      id: 'new_router',
      category: 'router',
      title: 'Set up a new router',
      summary: 'From the box to working WiFi and phone.',
      keywords: [
        'install',
        'setup',
        'replace',
        'moving house',
        'first time',
        'connect',
      ],
    },
    {
      start: ask('How far have you got?', [
        ['It is still in the box', 'set_up'],
        ['It is plugged in, but there is no internet', 'date'],
        ['The internet works, but not the phone', 'no_dial_tone-activate'],
      ]),
      set_up: show('set_up_router', 'Allow about half an hour.'),
      date: ask('Has the start date in your contract letter passed?', [
        ['Yes', 'no_internet-start'],
        ['No, it is today or later', 'early'],
      ]),
      early: support(
        'Your line may not be switched on yet. Leave the router plugged in, and tell us if there is no internet by the end of the start date.',
      ),
    },
  ),
];
