import { useEffect, useState } from 'react';

const POLL_MS = 1000;

export function steer(
  method: 'PUT' | 'POST',
  path: string,
  body: object,
): Promise<Response> {
  return fetch(`/dev/${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Follows one of the dev server's `/dev` calls. */
export function useDevState<State>(path: string): State | undefined {
  const [state, setState] = useState<State>();
  useEffect(() => {
    const load = (): Promise<void> =>
      fetch(`/dev/${path}`)
        .then(reply => reply.json())
        .then(setState);
    load();
    const timer = setInterval(load, POLL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return state;
}
