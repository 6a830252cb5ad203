import type { Opened } from '../../simulator/phoneState';
import type { HomeView } from '../protocol';
import type { HomeControls } from './useHome';

const NETWORKS = {
  ghz2: 'WiFi 2.4 GHz',
  ghz5: 'WiFi 5 GHz',
  ghz6: 'WiFi 6 GHz',
  guest: 'Guest WiFi',
};

function describeConnection(phone: HomeView['phone']) {
  if (phone.airplaneMode) {
    return 'Airplane mode';
  }
  const wifi = phone.network ? NETWORKS[phone.network] : 'No WiFi';
  return phone.mobileData ? `${wifi} · Mobile data` : wifi;
}

function describeOpened(opened: Opened) {
  if (opened.screen === 'dialler') {
    return `A real phone would now call ${opened.number}.`;
  }
  if (opened.screen === 'share_sheet') {
    return `A real phone would now offer to share this:\n${opened.text}`;
  }
  const which = opened.screen === 'wifi_settings' ? 'WiFi' : 'app';
  return `A real phone would now show its ${which} settings. Change them in the controls.`;
}

export function PhoneFrame({
  home: { phone },
  act,
  launch,
}: HomeControls & { launch: number }) {
  return (
    <div className="phone-place">
      <div className="phone">
        <div className="status-bar">
          <span>Simulated {phone.platform === 'ios' ? 'iOS' : 'Android'}</span>
          <span>{describeConnection(phone)}</span>
        </div>
        <iframe key={launch} title="The app" src="/phone.html" />
        {phone.opened && (
          <div className="system-sheet" role="status">
            <p>{describeOpened(phone.opened)}</p>
            <button className="primary" onClick={() => act('return-to-app')}>
              Back to the app
            </button>
          </div>
        )}
      </div>
    </div>
  );
}
