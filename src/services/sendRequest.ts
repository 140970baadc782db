import type { Tokens } from '@liftlane/core/api/accounts';
import type { ErrorBody } from '@liftlane/core/api/errors';
import {
  type BaseQueryApi,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query';
import { requestAnswered, requestLost } from '../redux/connectionSlice';
import { signedOut } from '../redux/signInSlice';
import type { Reply } from './failure';
import type { Services } from './Services';

const fetchQuery = fetchBaseQuery({ timeout: 15_000 });

/** Sends a request as the signed-in user. On a 401 it refreshes once, and signs out only if the server refuses again. */
export async function sendRequest(
  request: string | FetchArgs,
  query: BaseQueryApi,
): Promise<Reply> {
  const args = typeof request === 'string' ? { url: request } : request;
  const { tokens } = query.extra as Services;
  const used = await tokens.read();
  const first = await sendOnce(args, query, used);
  if (first.error?.code !== 'unauthorized') {
    return first;
  }

  const error = used
    ? await tokens.renew(used, () =>
        sendOnce(
          {
            url: '/auth/refresh',
            method: 'POST',
            body: { refreshToken: used.refreshToken },
          },
          query,
          null,
        ),
      )
    : first.error;
  const second = error
    ? { error }
    : await sendOnce(args, query, await tokens.read());
  if (second.error?.code === 'unauthorized') {
    query.dispatch(signedOut());
  }
  return second;
}

async function sendOnce(
  args: FetchArgs,
  query: BaseQueryApi,
  tokens: Tokens | null,
): Promise<Reply> {
  const { apiUrl } = query.extra as Services;
  const headers = tokens
    ? { authorization: `Bearer ${tokens.accessToken}` }
    : {};
  const { data, error } = await fetchQuery(
    { ...args, url: apiUrl + args.url, headers },
    query,
    {},
  );

  // An error page from a proxy or a Wi-Fi portal has no code, and is no answer from us.
  const refusal = error?.data as ErrorBody | undefined;
  if (error && !refusal?.code) {
    if (!query.signal.aborted) {
      query.dispatch(requestLost());
    }
    return { error: { code: 'unreachable' } };
  }
  // A 401 is only half an answer. Counting it would flip us online, and refetch everything, on each lost refresh.
  if (refusal?.code !== 'unauthorized') {
    query.dispatch(requestAnswered());
  }
  return refusal ? { error: refusal } : { data };
}
