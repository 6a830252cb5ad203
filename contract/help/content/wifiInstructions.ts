import { instruction } from './build';

const OPEN_SETTINGS_PAGE =
  'On your home WiFi, open a browser and type in the address from the router’s label. Sign in with the router password.';

export const wifiInstructions = [
  instruction(
    'no_wifi',
    'Join your home WiFi',
    'This phone is not on a WiFi network, so the app cannot reach your router.',
    [
      'Open your phone’s Settings. Switch flight mode off and WiFi on.',
      [
        'Choose your network and enter its password. Unless you changed them, both are on the router’s label.',
        'router_label',
      ],
      [
        'Is your network missing from the list? Stand next to the router and look at its WiFi light. If it is off, press the button marked “WiFi” or “WLAN” and wait a minute.',
        'router_lights',
      ],
      'If the phone warns that this WiFi has no internet, choose to stay connected. Then check again.',
    ],
  ),
  instruction(
    'wifi_no_address',
    'Rejoin the WiFi',
    'This phone is on the WiFi, but the router has not given it an address. Without one it cannot send or receive anything.',
    [
      'Switch the phone’s WiFi off, count to ten and switch it on again.',
      'If you use a repeater, unplug it for now and stand next to the router.',
      'Have your WiFi password ready. In the phone’s WiFi settings, choose “Forget” for your network, then join it again.',
      [
        'If that does not help, unplug the router’s power for 30 seconds, plug it back in and wait 5 minutes.',
        'power_plug',
      ],
    ],
  ),
  instruction(
    'weak_signal',
    'Get a stronger WiFi signal',
    'Walls, floors and distance weaken WiFi. Where the signal is weak, the internet is slow or drops.',
    [
      'Move closer to the router and see whether it gets better.',
      [
        'Put the router in the open, on a shelf, as near the middle of your home as its cable allows.',
        'router_place',
      ],
      'Keep it away from metal, mirrors, fish tanks and the microwave.',
      'For a room that stays weak, plug in a repeater about halfway, where the signal is still good.',
    ],
    'OptimizeWifi',
  ),
  instruction(
    'permission_denied',
    'Let the app look at your WiFi',
    'Your phone does not allow this app to see your home network, so some checks were left out. The app does not track where you are.',
    [
      'Open your phone’s Settings and find this app in the list of apps.',
      'On an iPhone, switch on “Local Network”. On Android, open “Permissions” and allow “Nearby devices”, if it is listed.',
      'Allow “Location” while using the app. Phones ask for this before they show an app the WiFi’s name.',
      'Come back and check again.',
    ],
  ),
  instruction(
    'rejoin_wifi',
    'Join the WiFi afresh',
    'A device can hold on to an old password or setting. Joining afresh clears it.',
    [
      [
        'Have the WiFi password ready. Unless you changed it, it is on the router’s label, as “WiFi password” or “Network key”.',
        'router_label',
      ],
      'In the device’s WiFi settings, choose your network, then “Forget” or “Remove”.',
      'Switch the device off and on again, near the router if you can.',
      'Join the network. Capital letters matter. Take care with the letter O and zero.',
      'If it joins but stays offline, see whether the router’s parental controls block this device.',
    ],
  ),
  instruction(
    'find_wifi_password',
    'Find your WiFi password',
    'The WiFi password lets a device join your network. It is not the same as the router password, which opens the router’s settings.',
    [
      [
        'If you never changed it, it is on the label under or behind the router, as “WiFi password” or “Network key”.',
        'router_label',
      ],
      'If you changed it, use a phone that is still connected. On an iPhone, open Settings, Wi-Fi, tap the “i” and then “Password”. On Android, tap the network in the WiFi settings, then “Share”.',
      'With no device connected, plug a computer into one of the router’s “LAN” sockets. The router’s settings page shows the password under “WiFi”, then “Security”.',
    ],
  ),
  instruction(
    'wifi_band_by_hand',
    'Switch a WiFi band back on',
    'Routers send WiFi on two or three bands. Many printers, plugs and cameras can use only 2.4 GHz, so they drop out when that band is off.',
    [
      [OPEN_SETTINGS_PAGE, 'router_label'],
      'Open “WiFi” or “Wireless”. Switch on both 2.4 GHz and 5 GHz, and save.',
      'If security is set to “WPA3” only, choose “WPA2 + WPA3”. Older devices need that.',
      'Switch the missing devices off and on again. If the WiFi name or password was changed, enter the new one on each.',
    ],
  ),
  instruction(
    'wifi_channel_by_hand',
    'Change the WiFi channel',
    'Networks nearby that use the same channel take turns with yours, which slows it down. Your WiFi name and password stay as they are.',
    [
      [OPEN_SETTINGS_PAGE, 'router_label'],
      'Open “WiFi” or “Wireless”, then “Channel” or “Radio channel”.',
      'If a fixed number is set, choose “Auto”. If it is on “Auto” already, choose 1, 6 or 11 for 2.4 GHz, or 36, 40, 44 or 48 for 5 GHz.',
      'Save. Your devices lose the WiFi for a moment, and join again by themselves.',
      'Measure the room again. If it is no faster, try another of these channels, or go back to “Auto”.',
    ],
  ),
  instruction(
    'change_wifi_by_hand',
    'Change the WiFi name or password by hand',
    'You can do this on the router’s own settings page. Every device then has to join again, including printers and TVs.',
    [
      [OPEN_SETTINGS_PAGE, 'router_label'],
      'Open “WiFi” or “Wireless”. The name may be called “SSID”, and the password “Network key”.',
      'Choose a password of 8 to 63 characters, without accents. Longer is safer. Write it down before you save.',
      'Save. Your phone loses the WiFi at this point, which is expected.',
      'Join again on each device, with the new name and password.',
    ],
  ),
  instruction(
    'guest_wifi_by_hand',
    'Set up guest WiFi by hand',
    'A guest network gives visitors the internet, and keeps them away from your own devices and password.',
    [
      [OPEN_SETTINGS_PAGE, 'router_label'],
      'Look under “WiFi” for “Guest access” or “Guest network”, and switch it on. Not every router has one.',
      'Give it a name and a password that differ from your own. Choose “WPA2” or “WPA2 + WPA3”, not “Open”.',
      'Save, and give your guests the name and password. Switch it off in the same place when they have left.',
    ],
  ),
  instruction(
    'share_with_guests',
    'Let guests use your WiFi',
    'A guest network gives visitors the internet, and keeps them away from your own devices and password.',
    [
      'Make sure that this phone is on your home WiFi.',
      'Open “Share WiFi” on the Home screen and switch on the guest network.',
      'Let your guests point their camera at the code, or send them the name and password.',
    ],
    'ShareWifi',
  ),
];
