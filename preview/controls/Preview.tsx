import { useEffect, useState } from 'react';
import { provider } from '../../src/config/provider';
import { phoneKeychain, phoneStorage } from '../phone/memory';
import { PhonePanel } from './panels/PhonePanel';
import { RouterPanel } from './panels/RouterPanel';
import { PhoneFrame } from './PhoneFrame';
import { Topics } from './Topics';
import { useHome } from './useHome';

const systemScheme = matchMedia('(prefers-color-scheme: dark)');

export function Preview() {
  const { controls, trouble } = useHome();
  const [launch, setLaunch] = useState(0);
  const [dark, setDark] = useState(systemScheme.matches);

  useEffect(() => {
    systemScheme.onchange = () => setDark(systemScheme.matches);
  }, []);

  // The phone's page takes its colour scheme from the page around it.
  useEffect(() => {
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [dark]);

  const restartApp = () => setLaunch(launch + 1);
  async function resetData() {
    await Promise.all([phoneStorage.removeAll(), phoneKeychain.removeAll()]);
    restartApp();
  }

  return (
    <main>
      {controls && <PhoneFrame {...controls} launch={launch} />}
      <div className="controls">
        <header className="intro">
          <div>
            <h1>
              {provider.appName} <span className="badge">Simulated home</span>
            </h1>
            <p>
              The app and its server are real. The phone, router and line are
              simulated on this computer. Continue without account, pull the
              line and tap “Check connection”. Or sign in with a contract letter
              and open the setup wizard.
            </p>
          </div>
          <button onClick={() => setDark(!dark)}>
            {dark ? 'Light mode' : 'Dark mode'}
          </button>
        </header>
        {trouble && (
          <p className="trouble" role="alert">
            {trouble}
          </p>
        )}
        {controls && (
          <>
            <Topics {...controls} onResetData={resetData} />
            <div className="stack">
              <RouterPanel {...controls} />
              <PhonePanel
                {...controls}
                onRestartApp={restartApp}
                onResetData={resetData}
              />
            </div>
          </>
        )}
      </div>
    </main>
  );
}
