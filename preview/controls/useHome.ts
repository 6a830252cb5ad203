import { useEffect, useState } from 'react';
import { HOME_PATH, HOME_SOCKET_PATH, type HomeAction } from '../protocol';
import type { PreviewChange, PreviewView } from '../views';

/** What each panel is given. */
export interface HomeControls {
  home: PreviewView;
  change(change: PreviewChange): void;
  act(action: HomeAction): void;
}

const GONE =
  'The simulator has stopped. Start it again, then reload this page.';

export function useHome() {
  const [home, setHome] = useState<PreviewView | null>(null);
  const [trouble, setTrouble] = useState<string | null>(null);

  useEffect(() => {
    const socket = new WebSocket(`ws://${location.host}${HOME_SOCKET_PATH}`);
    socket.onmessage = ({ data }) => setHome(JSON.parse(data));
    socket.onclose = () => setTrouble(GONE);
    return () => socket.close();
  }, []);

  async function send(method: string, path: string, body: object) {
    try {
      const reply = await fetch(path, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      const answer = await reply.json();
      setTrouble(reply.ok ? null : answer.message);
    } catch {
      setTrouble(GONE);
    }
  }

  const controls: HomeControls | null = home && {
    home,
    change(change) {
      // Shown at once, so that a quick second tick builds on the first.
      setHome({
        ...home,
        ...change.switches,
        phone: { ...home.phone, ...change.phone },
        telephony: { ...home.telephony, ...change.telephony },
        faults: change.faults ?? home.faults,
      });
      void send('PATCH', HOME_PATH, change);
    },
    act: action => send('POST', `${HOME_PATH}/${action}`, {}),
  };
  return { controls, trouble };
}
