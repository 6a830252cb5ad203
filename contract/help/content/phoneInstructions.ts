import { instruction } from './build';

const EMERGENCY =
  'Emergency calls and care alarms need power and a working line. Until the phone works, keep a charged mobile phone at hand.';

export const phoneInstructions = [
  instruction(
    'plug_in_phone',
    'Plug the phone into the router',
    `Your landline comes out of the router, not the wall socket. ${EMERGENCY}`,
    [
      [
        'Plug the phone’s cable into the router’s socket marked “FON 1”, “TEL 1” or “Phone 1”. For a cordless phone, plug in its base station.',
        'phone_socket',
      ],
      'If the phone or its base station has a power adapter, plug that in too.',
      'Use the cable that came with the phone. Others can look the same and be wired differently.',
      'Lift the receiver and listen. If it is silent, try another phone in the same socket.',
    ],
  ),
  instruction(
    'pair_cordless_phone',
    'Pair a cordless phone',
    `A handset without a base station has to be paired with the router. ${EMERGENCY}`,
    [
      'Charge the handset and take it to the router.',
      'In the handset’s menu, choose “Register” or “Pair”.',
      'Hold the router’s button marked “DECT” or “Connect” until its light flashes. A router with no such button may need the phone’s own base station.',
      'If the handset asks for a PIN, try 0000, unless you have set another.',
      'Press the green key and listen for the dial tone.',
    ],
  ),
  instruction(
    'activate_landline',
    'Activate your landline',
    `A new or reset router needs your phone settings before it can make calls. ${EMERGENCY}`,
    [
      [
        'Find the activation code in your contract letter. It has 12 letters and digits.',
        'contract_letter',
      ],
      'Join your home WiFi, tap the button below and sign in. If your landline has worked before, the app restores its settings without the letter.',
      'If your number is moving over from another provider, keep your old phone connected until the date in the letter.',
    ],
    'Landline',
  ),
  instruction(
    'make_phone_ring',
    'Make the phone ring',
    `If you can call out, a setting is probably keeping the phone quiet. ${EMERGENCY}`,
    [
      'Turn up the phone’s ring volume. Switch off its silent or night mode.',
      'Open the router’s settings page; its address is on the router’s label. Under “Telephony”, open your phone and let it ring for all numbers.',
      'In the same section, switch off “Do not disturb”, and any call diversion that you do not want.',
      'If the answering machine picks up at once, give it a longer delay.',
      'Call your landline from a mobile phone, with the area code.',
    ],
  ),
  instruction(
    'assign_phone_numbers',
    'Choose which phone rings',
    `The router decides which of your phones rings for each number. ${EMERGENCY}`,
    [
      [
        'Note which socket each phone is plugged into, such as “FON 1” or “FON 2”.',
        'phone_socket',
      ],
      'Open the router’s settings page; its address is on the router’s label. Go to “Telephony”, then “Telephony devices”.',
      'For each phone, choose the numbers that it rings for, and the number that it calls out with. Save.',
      'Call each number from a mobile phone to try it.',
    ],
  ),
  instruction(
    'clearer_calls',
    'Make calls clearer',
    'Crackling usually comes from the phone or its cable. Gaps and a robotic voice usually come from a busy or unsteady line.',
    [
      ['Push the phone’s cable in firmly at both ends.', 'phone_socket'],
      'With a cordless phone, charge it and move closer to its base. Keep a separate base station a metre away from the router.',
      'Pause large uploads and backups during a call.',
      'Try another phone. If that sounds bad too, note the times of two such calls and tell Support.',
    ],
  ),
  instruction(
    'phone_in_power_cut',
    'Be ready for a power cut',
    'Your landline runs through the router. Without power or without the line, it cannot make any call, not even an emergency call.',
    [
      'Keep a charged mobile phone where everyone at home can find it.',
      'If someone relies on a care alarm, ask its supplier whether it works through a router, and whether it has a battery and a mobile backup.',
      'Test the alarm with its supplier after every change of router or line.',
      'Tell Support if someone at home depends on the landline.',
      'After a power cut, give the router 10 minutes, then listen for the dial tone.',
    ],
    'ContactSupport',
  ),
  instruction(
    'phone_settings_by_hand',
    'Enter the phone settings by hand',
    'You can type your phone settings into the router’s own settings page. The landline step of the setup wizard shows them. Keep the phone password to yourself: anyone who has it can call at your cost.',
    [
      [
        'On your home WiFi, open a browser and type in the address from the router’s label. Sign in with the router password.',
        'router_label',
      ],
      'Open “Telephony”, “VoIP” or “SIP” and add a new number. Leave any other numbers as they are. If it asks for a provider, choose “Other”.',
      'Copy in the phone number, user name, password and registrar, which may be called “SIP server”. Fill in the proxy only if you were given one.',
      [
        'Save. If the router asks you to confirm, briefly press one of its buttons.',
        'router_button',
      ],
      'Wait a minute for the number to show as “registered”. If it does not, compare the entries once, then ask Support. Many wrong tries can block the number.',
      [
        'Plug the phone into “FON 1” or “TEL 1”. Make one call out, and have someone call you.',
        'phone_socket',
      ],
    ],
  ),
];
