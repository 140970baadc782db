import { z } from 'zod';

const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

const BUSY = 'HE_00';
const DUPLICATE_ID = 'HE_01';
const NO_SUCH_RECORD = 'HE_02';

/** An HTTP error. It has no `code` when something else answered, such as a proxy. */
export class HyperswitchError extends Error {
  constructor(
    readonly httpStatus: number,
    readonly code?: string,
    detail = 'no explanation',
  ) {
    super(`Hyperswitch answered ${httpStatus}: ${detail}`);
  }

  /** The request itself is at fault, so any other copy of it is refused too. */
  get isRefusal(): boolean {
    return (
      [400, 404, 422].includes(this.httpStatus) &&
      ![undefined, BUSY, DUPLICATE_ID].includes(this.code)
    );
  }
}

/** For `.catch`. Only Hyperswitch's own word counts: a bare 404 may be a wrong address. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof HyperswitchError && error.code === NO_SUCH_RECORD) {
    return null;
  }
  throw error;
}

export class HyperswitchApi {
  readonly #baseUrl: string;
  readonly #apiKey: string;

  constructor(baseUrl: string, apiKey: string) {
    // fetch would quote a malformed key in its error.
    if (!/^[!-~]+$/.test(apiKey)) {
      throw new Error('The Hyperswitch API key must be ASCII without spaces');
    }
    this.#baseUrl = baseUrl.replace(/\/$/, '');
    this.#apiKey = apiKey;
  }

  async send<Reply>(
    request: { method: 'GET' | 'POST' | 'DELETE'; path: string; body?: object },
    replySchema: z.ZodType<Reply>,
    signal: AbortSignal,
  ): Promise<Reply> {
    const response = await fetch(this.#baseUrl + request.path, {
      method: request.method,
      headers: {
        'api-key': this.#apiKey,
        ...(request.body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(request.body),
      // A redirect would carry the key to another host.
      redirect: 'error',
      signal,
    });
    if (response.ok) {
      return replySchema.parse(await response.json());
    }
    const reply = await response.json().catch(() => null);
    const error = errorReplySchema.safeParse(reply).data?.error;
    throw new HyperswitchError(response.status, error?.code, error?.message);
  }
}
