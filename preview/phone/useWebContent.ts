import { useEffect, useState } from 'react';
import { askPhone } from './link';

interface Loaded {
  url: string;
  body: string | null;
}

/**
 * Loads through the simulated phone, so the browser never sees the address.
 * The body is undefined while it loads, and null if that fails.
 */
export function useWebContent(url: string) {
  const [loaded, setLoaded] = useState<Loaded>();
  const isLoaded = loaded?.url === url;
  useEffect(() => {
    const loading = new AbortController();
    if (!isLoaded) {
      void askPhone('send', { url, via: 'any' }, loading.signal).then(reply => {
        if (!loading.signal.aborted) {
          const found = reply?.failure === null && reply.status === 200;
          setLoaded({ url, body: found ? reply.body : null });
        }
      });
    }
    return () => loading.abort();
  }, [url, isLoaded]);
  return {
    body: isLoaded ? loaded.body : undefined,
    retry: () => setLoaded(undefined),
  };
}
