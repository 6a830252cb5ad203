import { ask, fix, show, support, topic } from './build';

const USE_A_MOBILE =
  'Emergency calls and care alarms need power and the line, so use a mobile phone for now.';

export const phoneTopics = [
  topic(
    {
      id: 'no_dial_tone',
      category: 'phone',
      title: 'No dial tone',
      summary: 'The landline is silent, or I cannot call out.',
      keywords: [
        'telephone',
        'dead',
        'calls',
        'busy tone',
        'VoIP',
        'DECT',
        'cordless',
        'activate',
      ],
    },
    {
      start: ask(
        'Does the internet work at home?',
        [
          ['Yes', 'before', 'yes'],
          ['No', 'no_internet-start', 'no'],
        ],
        { fact: 'internet_works' },
      ),
      before: ask(
        'Has the landline been activated on this router?',
        [
          ['Yes', 'kind', 'yes'],
          ['No, or the router is new or was reset', 'activate', 'no'],
        ],
        { fact: 'landline_set_up' },
      ),
      activate: show(
        'activate_landline',
        'The router needs your phone settings.',
      ),
      kind: ask(
        'Where is the phone, or its base station, plugged in?',
        [
          ['Firmly into the router’s phone socket', 'restart'],
          ['Into the wall, or I am not sure', 'plug'],
          ['Nowhere: it is cordless, with only a charger', 'pair'],
        ],
        { drawing: 'phone_socket' },
      ),
      plug: show('plug_in_phone', 'The phone belongs in the router.'),
      pair: show('pair_cordless_phone', 'The handset may not be paired.'),
      restart: fix(
        'restart_router',
        'A restart makes the router sign in to our phone service again. Afterwards, listen for the dial tone.',
        'support',
      ),
      support: support(
        `We need to look at your number from our side. ${USE_A_MOBILE}`,
      ),
    },
  ),
  topic(
    {
      id: 'phone_does_not_ring',
      category: 'phone',
      title: 'The phone does not ring',
      summary: 'People call, but I hear nothing.',
      keywords: [
        'landline',
        'telephone',
        'incoming',
        'missed calls',
        'voicemail',
        'diversion',
        'forwarding',
      ],
    },
    {
      start: ask('Can you call out from the landline?', [
        ['Yes', 'caller'],
        ['No', 'no_dial_tone-start'],
      ]),
      caller: ask(
        'Call your landline from a mobile phone, with the area code. What do you hear on the mobile?',
        [
          ['It rings, or voicemail answers', 'settings'],
          ['A busy tone, or “number not available”', 'support'],
          [
            'Another phone rings, or someone else answers',
            'wrong_phone_rings-start',
          ],
        ],
      ),
      settings: show('make_phone_ring', 'The call seems to get through.'),
      support: support(
        'Calls may not be reaching your router. If your number has just moved to us, the move may not be complete. Tell us, and have anyone who must reach you, such as a care alarm service, use your mobile number for now.',
      ),
    },
  ),
  topic(
    {
      id: 'wrong_phone_rings',
      category: 'phone',
      title: 'The wrong phone rings',
      summary: 'My calls arrive somewhere else.',
      keywords: [
        'landline',
        'telephone',
        'someone else',
        'wrong number',
        'porting',
        'old provider',
        'diversion',
      ],
    },
    {
      start: ask(
        'Call your number from a mobile phone, with the area code. Which phone rings?',
        [
          ['Another phone on this router', 'assign'],
          ['The phone on my old line or old router', 'old'],
          ['A phone in someone else’s home', 'stranger'],
        ],
      ),
      assign: show(
        'assign_phone_numbers',
        'The router is sending calls to another phone.',
      ),
      old: support(
        `Your number may not have moved over yet. Keep the old phone connected, and tell us if the date in your letter has passed. ${USE_A_MOBILE}`,
      ),
      stranger: support(
        `If you dialled the right number, we must correct this. Please tell us now: an emergency call could show the wrong address. ${USE_A_MOBILE}`,
      ),
    },
  ),
  topic(
    {
      id: 'poor_call_quality',
      category: 'phone',
      title: 'Calls crackle or cut out',
      summary: 'Noise, echo or gaps on the landline.',
      keywords: ['telephone', 'sound', 'quality', 'voice', 'hum', 'choppy'],
    },
    {
      start: ask('Does the internet drop at the same moments?', [
        ['Yes', 'keeps_dropping-start'],
        ['No, or I am not sure', 'tips'],
      ]),
      tips: show('clearer_calls', 'Start with the phone itself.'),
    },
  ),
  topic(
    {
      id: 'emergency_calls',
      category: 'phone',
      title: 'Emergency calls and care alarms',
      summary: 'What works in a power cut or an outage.',
      keywords: [
        'landline',
        'telephone',
        'pendant',
        'telecare',
        'battery',
        'SOS',
      ],
    },
    {
      start: ask(
        'In an emergency, call from a mobile phone or a neighbour’s phone now. Otherwise: does your landline work at the moment?',
        [
          ['Yes, I want to be prepared', 'prepare'],
          ['No, and someone here relies on it', 'urgent'],
          ['No, help me fix it', 'no_dial_tone-start'],
        ],
      ),
      prepare: show(
        'phone_in_power_cut',
        'A little planning keeps you reachable.',
      ),
      urgent: support(
        'Call us from a mobile phone and say that someone relies on the line. Tell the care alarm’s supplier too, and make sure that the person has another way to call for help.',
      ),
    },
  ),
];
