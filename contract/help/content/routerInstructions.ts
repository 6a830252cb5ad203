import { instruction } from './build';

export const routerInstructions = [
  instruction(
    'router_not_found',
    'Help the app find your router',
    'This phone is on a WiFi network, but your router did not answer there.',
    [
      [
        'Open your phone’s WiFi settings and join your own home WiFi. A guest network or a neighbour’s will not do.',
        'router_label',
      ],
      'Switch off any VPN on this phone. It can hide your home network.',
      'If you have a repeater or a second WiFi box, join the WiFi of the router that is plugged into the wall.',
      'Check again. Some routers never answer apps. The app can then still test the internet, but not the line.',
    ],
  ),
  instruction(
    'other_router',
    'Make sure that this is your router',
    'The router on this WiFi is not the one that the app has saved. The result may describe someone else’s connection.',
    [
      'Open your phone’s WiFi settings and read the network’s name.',
      [
        'If it is not your home WiFi, join your own and check again.',
        'router_label',
      ],
      'If you have a new router, set it up in the app. The old router’s password is not used with it.',
    ],
    'SetupWizard',
  ),
  instruction(
    'router_slow',
    'When the router is slow to answer',
    'Your router answered, but took its time. The WiFi may be weak here, or the router may be busy.',
    [
      'Stand next to the router and check again.',
      'Pause large downloads and backups.',
      [
        'Make sure that air can reach the router. A hot router can slow down.',
        'router_place',
      ],
      'If it stays slow, unplug its power for 30 seconds and plug it back in. Internet and calls drop for a few minutes.',
    ],
  ),
  instruction(
    'router_lights',
    'Read your router’s lights',
    'The lights show whether the router has power and a signal. Their names differ a little between models.',
    [
      [
        'Look at the front or top of the router. When all is well, the power, line and WiFi lights stay on. Some routers share one light for power and line.',
        'router_lights',
      ],
      'No lights at all? Check the power plug at both ends, and try another wall socket.',
      'Line light off or flashing? It may be marked “DSL”, “Cable”, “Fibre” or “Internet”. Make sure that the cable to the wall sits firmly, and wait 10 minutes.',
      'WiFi light off? Press the button marked “WiFi” or “WLAN”. If it is on, make sure that this phone has joined your own network.',
      'If a light is red, or you stay offline, tell Support what you see. There may be an outage that is not reported yet.',
    ],
    'ContactSupport',
  ),
  instruction(
    'power_plug_restart',
    'Restart the router by its power plug',
    'This needs no password, and your settings are kept. Internet, calls and care alarms stop for a few minutes.',
    [
      'Make sure that nobody is on the landline. If the router is installing an update, let it finish.',
      [
        'Pull the router’s power plug out of the wall socket. Do not press “Reset”: that erases your settings.',
        'power_plug',
      ],
      'Wait 30 seconds, then plug it back in.',
      [
        'Wait until the lights stay on. This takes 2 to 5 minutes.',
        'router_lights',
      ],
      'Make sure that this phone is back on your WiFi, then check again.',
    ],
  ),
  instruction(
    'find_router_password',
    'Find the router password',
    'The router password opens the router’s settings. It is not the same as the WiFi password.',
    [
      [
        'Look at the label under or behind the router, or the card that came with it. It may say “Device password”, “Admin password” or “FRITZ!Box password”.',
        'router_label',
      ],
      'If it was changed, ask whoever set up the router, or look in your browser’s saved passwords.',
      'You do not need it for a restart: unplug the router’s power for 30 seconds instead.',
      'If it is lost, ask Support before you try “Forgot password” or “Reset”. Those can erase your internet, WiFi and phone settings.',
    ],
  ),
  instruction(
    'allow_router_access',
    'Let the app work with your router',
    'Your router is set to turn apps away. You can allow them on its settings page, for your home network only.',
    [
      [
        'On your home WiFi, open a browser and type in the address from the router’s label. Sign in with the router password.',
        'router_label',
      ],
      'On a FRITZ!Box, open Home Network, Network, Network Settings. Switch on “Allow access for applications” and “Transmit status information over UPnP”.',
      'On other routers, look for “TR-064” or “UPnP status”. Leave access from the internet switched off.',
      'If the router has several users, yours needs the right to change its settings.',
      'Save, wait a minute and try again in the app.',
    ],
  ),
  instruction(
    'router_no_power',
    'Get power to the router',
    'A router with no lights usually has no power. Your landline and any care alarm need it too.',
    [
      [
        'Push the power cable firmly into the router, and the plug into the wall. Use the adapter that came with the router.',
        'power_plug',
      ],
      'If the router or its extension lead has a switch, make sure that it is on.',
      'Try a wall socket where a lamp works.',
      'If the adapter is damaged, very hot or smells burnt, unplug it and leave it out.',
      'Still dark? Tell Support. The adapter or the router may need replacing.',
    ],
    'ContactSupport',
  ),
  instruction(
    'set_up_router',
    'Set up a new router',
    'Have your contract letter at hand. Your line works from the start date in that letter.',
    [
      'Connect the router’s “DSL”, “Cable” or “Fibre” socket to the wall with the cable from the box. If you have a separate modem, connect that to “WAN” instead.',
      [
        'Plug in the power and wait until the lights stay on. The first start can take 15 minutes.',
        'router_lights',
      ],
      [
        'Join the WiFi with the name and password on the router’s label.',
        'router_label',
      ],
      'Open the setup wizard on the Home screen. It checks the line and activates your landline.',
    ],
    'SetupWizard',
  ),
];
