import { useEffect, useState } from 'react';
import { DESK_CASES_PATH } from '../protocol';

const REFRESH_MS = 1000;

/** Throws the server's reason if it refuses. */
export async function callDesk(path: string, method = 'GET', body?: object) {
  const reply = await fetch(DESK_CASES_PATH + path, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const answer = await reply.json();
  if (!reply.ok) {
    throw new Error(answer.message);
  }
  return answer;
}

/** The desk API has no live channel, so this reads again every second. */
export function useDesk<Answer>(path: string) {
  const [answer, setAnswer] = useState<Answer>();
  const [round, setRound] = useState(0);
  useEffect(() => {
    let current = true;
    callDesk(path).then(
      fresh => current && setAnswer(fresh),
      // The page already says so when the simulator has gone.
      () => undefined,
    );
    const timer = setTimeout(setRound, REFRESH_MS, round + 1);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [path, round]);
  return { answer, refresh: () => setRound(last => last + 1) };
}
