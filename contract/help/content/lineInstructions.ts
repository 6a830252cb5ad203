import { instruction } from './build';

const WAIT_FOR_LINE =
  'Wait up to 10 minutes for the line light to stay on, then check again.';
const TELL_SUPPORT =
  'Still no signal? Tell Support. The fault may be outside your home, and we can test the line from our side.';

export const lineInstructions = [
  instruction(
    'line_down',
    'Check the DSL cable',
    'Your router gets no signal from the phone socket in the wall. A loose cable is a common cause, and takes a minute to rule out.',
    [
      [
        'Find the router’s socket marked “DSL”. Pull that cable out and push it back until it clicks.',
        'dsl_socket',
      ],
      'Follow the cable to the wall and push that plug in firmly. If you have several phone sockets, use the main one, nearest to where the line enters your home.',
      'Take out any extension lead. If we supplied a filter or splitter, leave it in. Look for kinks and crushed spots along the cable.',
      WAIT_FOR_LINE,
      TELL_SUPPORT,
    ],
  ),
  instruction(
    'line_down_cable',
    'Check the round TV cable',
    'Your router gets no signal from the cable socket in the wall. The round plugs can work loose over time.',
    [
      [
        'Find the router’s round socket marked “Cable”. Turn the plug clockwise until it is finger-tight. Use no tools.',
        'cable_socket',
      ],
      'Follow the cable to the wall and tighten that end too. It belongs in the outlet marked “Data”, not “TV” or “Radio”.',
      'If you have cable TV, switch it on. If it has no picture either, the fault is probably outside your home.',
      WAIT_FOR_LINE,
      TELL_SUPPORT,
    ],
  ),
  instruction(
    'line_down_fibre',
    'Check the fibre cable',
    'Your router gets no signal from the fibre socket. The thin cable is made of glass, so handle it gently.',
    [
      [
        'Press the plug gently into the router’s socket marked “Fibre” or “Fiber”. Do the same at the small box on the wall.',
        'fibre_socket',
      ],
      'Leave the plugs in. Never look into the end of a fibre cable or its socket: the invisible light can harm your eyes.',
      'Look along the cable. It must not be sharply bent, or trapped under furniture or a door.',
      WAIT_FOR_LINE,
      'If the cable is damaged or the signal stays away, tell Support. Do not try to mend it.',
    ],
  ),
  instruction(
    'line_down_modem',
    'Check the cable to your modem',
    'Your router cannot see the modem. That is the second box, between the router and the wall. With fibre it may be marked “ONT”.',
    [
      'Look at the modem. If all its lights are off, check its power plug.',
      [
        'A network cable must run from the modem’s “LAN” socket to the router’s “WAN” socket. Routers without one use “LAN 1”. Push both ends in until they click.',
        'modem_socket',
      ],
      'If you have a spare network cable, try that one.',
      'Wait 2 minutes and check again. If nothing changes, tell Support which lights the modem shows.',
    ],
  ),
  instruction(
    'line_down_unknown',
    'Check the cable to the wall',
    'Your router gets no signal from the line. A loose cable is a common cause, and takes a minute to rule out.',
    [
      'On the back of the router, find the socket marked “DSL”, “Cable”, “Fibre” or “WAN”.',
      'Make sure that the plug sits firmly. Tighten a round plug by hand. Press a thin fibre plug gently, and never look into its end.',
      'Follow the cable and do the same at its other end. If it leads to a second box, make sure that this box has power and is plugged into the wall.',
      [WAIT_FOR_LINE, 'router_lights'],
      TELL_SUPPORT,
    ],
  ),
  instruction(
    'modem_lights',
    'Look at your modem’s lights',
    'The cable from your router to the modem is in, but nothing gets through. The app cannot see the line behind the modem. Its lights can tell you more.',
    [
      [
        'Find the modem: the box between the router and the wall. Its line light, marked “Online”, “DSL” or “PON”, should stay on without flashing.',
        'modem_lights',
      ],
      'Is that light off or flashing, or is one marked “LOS” or “Alarm” red? Then the modem has no signal. Make sure that its cable to the wall sits firmly. Never look into a fibre cable.',
      'Unplug the modem’s power for 30 seconds, plug it back in and wait 5 minutes. Once is enough.',
      'Check again. If nothing gets through, tell Support what the lights show. There may be a fault in the street, or an outage that is not reported yet.',
    ],
    'ContactSupport',
  ),
  instruction(
    'line_syncing',
    'Give the line a few minutes',
    'Your router has found a signal and is tuning in to it. This is normal after a restart, a power cut or an update.',
    [
      'Leave the router switched on and its cables in. A restart would begin the wait again.',
      [
        'Watch the line light. It flashes while the router tunes in, and stays on when it is done. This can take 10 minutes.',
        'router_lights',
      ],
      'Check again once the light stays on.',
      'If it still flashes after 15 minutes, make sure that the cable to the wall sits firmly at both ends. Then tell Support.',
    ],
  ),
  instruction(
    'line_unreadable',
    'Read the line from the router’s lights',
    'Your router did not tell the app how the line is doing. That need not be a fault: some routers keep it to themselves.',
    [
      [
        'Look for the light marked “DSL”, “Cable”, “Fibre” or “Internet”. If it stays on, the router has a signal. If it flashes, is red or is off, it probably has none.',
        'router_lights',
      ],
      'If the router was switched on in the last few minutes, wait a little and check again.',
      'To let the app read the line, open the router’s settings page and allow “status information over UPnP”. On a FRITZ!Box, look under Home Network, Network, Network Settings.',
    ],
  ),
  instruction(
    'line_marginal',
    'Steady a weak line',
    'Your line is connected, but its signal is only just strong enough. It may drop now and then.',
    [
      [
        'Push the DSL cable in firmly at the router and at the wall.',
        'dsl_socket',
      ],
      'Connect the router straight to the main phone socket, with no extension lead.',
      'Move power adapters, dimmable lamps and powerline adapters away from the DSL cable. They can disturb the signal.',
      'Then leave the router on. Frequent restarts can make the line slower.',
      'If the warning is still there tomorrow, or the connection drops, tell Support. We can adjust or repair the line.',
    ],
    'ContactSupport',
  ),
  instruction(
    'cable_break',
    'Report a break in the line',
    'Your router has measured a break in the wire. The wire has to be reconnected or repaired. No setting can mend it.',
    [
      'Look at the distance in the check’s result, if it gives one. It is an estimate, measured along the wire from your router.',
      [
        'If it is only a few metres, the break is probably in your home. Push the DSL cable in at both ends, and replace it if it is damaged.',
        'dsl_socket',
      ],
      'Otherwise tell Support the distance. It helps the technician find the spot. Mention any building work nearby.',
      'Leave the router on, so that it connects by itself after the repair. Until then, use a mobile phone for emergency calls.',
    ],
    'ContactSupport',
  ),
];
