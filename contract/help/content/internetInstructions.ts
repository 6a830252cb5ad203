import { instruction } from './build';

export const internetInstructions = [
  instruction(
    'no_session',
    'Get the router back online',
    'Your router has a signal, but our network has not given it an internet connection. A fresh try often cures this.',
    [
      'Let the router reconnect once: tap “Fix automatically” in the check’s result, if it is offered.',
      [
        'If that does not help, restart the router once. Unplug its power for 30 seconds, plug it back in and wait 5 minutes. Calls drop too.',
        'power_plug',
      ],
      'Check again. If it is still offline, tell Support. More tries will not help.',
    ],
    'ContactSupport',
  ),
  instruction(
    'login_rejected',
    'Correct the router’s internet login',
    'Your router reaches our network, but its internet user name or password is refused. These are not the same as your WiFi password.',
    [
      'Find the internet user name and password in your contract letter. If we sent you a newer letter, use that one.',
      'Open the router’s settings page in a browser. Its address is on the router’s label. Look for “Internet”, then “Account information” or “Login”.',
      'Type both in exactly as printed, and save. Take care with the letter O and zero, and with I and one.',
      'No letter, or still refused? Ask Support to check your login details.',
    ],
    'ContactSupport',
  ),
  instruction(
    'account_blocked',
    'Ask us about your account',
    'Our network tells your router that this internet account is switched off. Nothing in your home is causing this, and only we can change it.',
    [
      'If your contract is new or you have just moved, look up the start date in your contract letter.',
      'Have your customer number ready and contact Support. We can see the reason.',
      'Leave the router on. It connects by itself once the account is open.',
    ],
    'ContactSupport',
  ),
  instruction(
    'captive_portal',
    'Get past the sign-in page',
    'This WiFi shows a page of its own instead of the internet. Hotel, guest and public networks do this.',
    [
      'Open your phone’s WiFi settings and read the network’s name. If you are at home and it is not yours, join your own WiFi.',
      'Open any website in your browser and read the page that appears instead.',
      'If it comes from your router, it may be a parental control or a setup step. Follow what it says.',
      'Do not enter bank details or passwords on a page that you did not expect. If it appears on your own WiFi and you are unsure, ask Support.',
    ],
  ),
  instruction(
    'no_route',
    'Find out how far the fault reaches',
    'Nothing came back from our server. We cannot tell from here where the fault is. It may be an outage that is not reported yet.',
    [
      'Open two or three websites that you know. If they load, only our test server may be out of reach.',
      'Try another device on the same WiFi. If it works, switch off any VPN on this phone, and see whether a parental control blocks it.',
      'If no device works, leave the router on and its cables in.',
      'Tell Support, above all if your neighbours are offline too. Your report helps us find a fault sooner.',
    ],
    'ContactSupport',
  ),
  instruction(
    'large_transfers_stall',
    'When pages start to load, then hang',
    'Small messages get through, but large ones get stuck. Chats may work while websites and videos do not.',
    [
      'Switch off any VPN on this phone and check again.',
      'Stand next to the router and try a second device.',
      'If someone changed a setting called “MTU” or “packet size” on your router, set it back to automatic.',
      'If it still hangs, tell Support that “large packets are lost”. We may have to correct something on our side.',
    ],
    'ContactSupport',
  ),
  instruction(
    'slow_internet',
    'Speed things up',
    'Slow internet often comes from weak WiFi, or from one device that keeps the line busy.',
    [
      'Stand next to the router and try again. If it is fast there, the WiFi is the weak part.',
      'Pause downloads, game updates and photo backups on all devices.',
      'Switch off any VPN, and try again.',
      'If you can, test with a computer plugged into the router by cable.',
      'If that is slow too, note the times of day and tell Support.',
    ],
    'OptimizeWifi',
  ),
  instruction(
    'dns_failed',
    'Get website names working again',
    'The internet is reachable, but names of websites cannot be looked up. This service, called DNS, is the internet’s address book.',
    [
      'Try a website on another device on the same WiFi.',
      'If it works there, the cause is on this phone. Switch off any VPN or ad blocker. On Android, search Settings for “Private DNS” and choose “Automatic”.',
      [
        'If it fails there too, restart the router once. Unplug its power for 30 seconds, plug it back in and wait 5 minutes.',
        'power_plug',
      ],
      'If someone entered a DNS server of their own on the router, set it back to automatic.',
      'Still failing? Tell Support. The fault may be on our side.',
    ],
  ),
  instruction(
    'dns_hijacked',
    'When every address opens the same page',
    'Names of websites are being sent to the wrong place. A notice from us or your router can do this, and so can a filter or a changed setting.',
    [
      'Open any website and read the page that appears. Do not enter passwords or bank details there.',
      'Switch off any VPN, ad blocker or filter app on this phone, and check again.',
      'Open the router’s settings page and make sure that its DNS servers are set to automatic. If they were changed and nobody at home did it, also choose a new router password.',
      'If the page stays, tell Support what it says.',
    ],
    'ContactSupport',
  ),
  instruction(
    'dns_slow',
    'When pages are slow to start',
    'Looking up the name of a website took longer than it should. Pages pause before they begin to load.',
    [
      'Check again in a minute. One slow answer means little.',
      'Switch off any VPN or ad blocker. On Android, search Settings for “Private DNS” and choose “Automatic”.',
      'Pause large downloads and uploads on other devices.',
      'If it stays slow on every device, restart the router once. If that does not help, tell Support.',
    ],
  ),
  instruction(
    'outage',
    'What to do during an outage',
    'There is a known fault in our network. There is nothing for you to repair.',
    [
      'Leave the router on and its cables in. It connects by itself when the fault is mended.',
      'Use mobile data for now. Your phone’s hotspot can share it with a laptop, which counts against your data allowance.',
      'Your landline and any care alarm may not work. Keep a charged mobile phone at hand for emergency calls, and look in on anyone who relies on an alarm.',
      'Check again later. The result shows the expected end when we know it.',
    ],
  ),
  instruction(
    'status_unreachable',
    'When we cannot say if there is an outage',
    'Our outage service did not answer. There may or may not be an outage in your area.',
    [
      'Switch on mobile data and check again. The app can then ask us without your home line.',
      'If websites load as usual, you need not do anything.',
      'If they do not, ask a neighbour who is also our customer whether they are offline.',
      'Contact Support. We can look up your area, and take your report if the fault is new to us.',
    ],
    'ContactSupport',
  ),
  instruction(
    'status_slow',
    'When our outage service is slow',
    'Our outage service answered, but took its time. It may be busy, or your connection may be slow.',
    [
      'If websites load as usual, you need not do anything.',
      'If they are slow too, move closer to the router and pause large downloads.',
      'Check again in a few minutes.',
    ],
  ),
  instruction(
    'vpn_and_private_dns',
    'Switch off VPN and private DNS',
    'These send your phone’s traffic through another company’s service. When that service fails, this phone is offline while everything else works.',
    [
      'Search your phone’s Settings for “VPN” and switch it off. Pause ad blockers and security apps too. On a work phone, ask your employer first.',
      'On Android, search Settings for “Private DNS” and choose “Automatic”.',
      'On an iPhone, open Settings, Wi-Fi and tap the “i” beside your network. Set “Configure DNS” to “Automatic”, and try switching off “Limit IP Address Tracking”.',
      'Switch WiFi off and on, and open a website. If it loads, switch things back on one at a time to find the cause.',
    ],
  ),
  instruction(
    'note_the_drops',
    'Catch the next drop',
    'A fault that comes and goes is easiest to find while it is happening. One short break at night is normal: many lines reconnect then.',
    [
      'Leave the router on. A restart wipes its memory of how long it was connected.',
      'When it drops again, run “Check connection” straight away. The app keeps the result.',
      ['Look at the router’s line light, and note the time.', 'router_lights'],
      'After two or three drops, open this topic again. The app adds up what it saw, for you and for Support.',
    ],
  ),
  instruction(
    'one_site_fails',
    'When one website or app fails',
    'If other websites load, the fault is most often with that one service.',
    [
      'Switch off WiFi for a moment and try it over mobile data. If it fails there too, wait for the service to mend it.',
      'Close the app fully and open it again, or try another browser.',
      'Switch off any VPN or ad blocker, and see whether the router’s parental controls block the site.',
      'If it fails only on your home line, on every device, tell Support the website’s address.',
    ],
  ),
];
