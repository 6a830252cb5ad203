import { ask, fix, show, support, topic } from './build';

export const unsteadyTopics = [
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
        'Did someone restart or unplug the router when that happened?',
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
        ['On several devices, but not this phone', 'wifi'],
        ['Everywhere, on all devices', 'restart'],
      ]),
      restart: fix(
        'restart_router',
        'A restart renews the WiFi, and lets the router look for a quieter channel.',
        'wifi_support',
      ),
      wifi: fix(
        'restart_wifi',
        'Those devices may be on another WiFi band than this phone. The app can restart that band.',
        'restart',
      ),
      wifi_support: support(
        'The router or the line may have a fault that the app cannot see. Tell us when it drops.',
      ),
      note: show('note_the_drops', 'We need to see a drop to tell the cause.'),
    },
  ),
];
