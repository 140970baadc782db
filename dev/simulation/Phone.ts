import { setTimeout as sleep } from 'node:timers/promises';
import type { Tokens } from '@liftlane/core/api/accounts';
import type { ErrorBody, ErrorCode } from '@liftlane/core/api/errors';
import type { ServerProcess } from './ServerProcess';

export type Outcome = 'ok' | 'no_reply' | ErrorCode;
export type Reply<Body> =
  { outcome: 'ok'; body: Body } | { outcome: Exclude<Outcome, 'ok'> };

const RETRY_MS = 250;
const WORTH_REPEATING: Outcome[] = ['no_reply', 'server_error'];

/** One user's calls. They go to each running server in turn, as through a load balancer with no sticky sessions. */
export class Phone {
  private tokens?: Tokens;
  private calls = 0;

  constructor(
    private readonly servers: ServerProcess[],
    private readonly timeIsUp: AbortSignal,
  ) {}

  async register(email: string): Promise<void> {
    this.tokens = await this.insist<Tokens>('/auth/register', {
      name: 'Sam Simulated',
      email,
      phone: '+1 312 555 0100',
      password: 'orange kettle under bridge',
    });
  }

  /** A POST when there is a body, and a GET otherwise. */
  async call<Body>(path: string, body?: object): Promise<Reply<Body>> {
    const reply = await this.send<Body>(path, body);
    if (reply.outcome !== 'unauthorized') {
      return reply;
    }
    const stale = this.tokens;
    const refresh = await this.send<Tokens>('/auth/refresh', stale);
    if (refresh.outcome !== 'ok') {
      return refresh;
    }
    // Both halves of a double tap may have asked, and only one answer may be used.
    if (this.tokens === stale) {
      this.tokens = refresh.body;
    }
    return this.send(path, body);
  }

  /** Repeats the call until a server answers it. A refusal is an error. */
  async insist<Body>(path: string, body?: object): Promise<Body> {
    const reply = await this.call<Body>(path, body);
    if (reply.outcome === 'ok') {
      return reply.body;
    }
    if (!WORTH_REPEATING.includes(reply.outcome)) {
      throw new Error(`${path} answered ${reply.outcome}`);
    }
    await sleep(RETRY_MS);
    return this.insist(path, body);
  }

  private async send<Body>(path: string, body?: object): Promise<Reply<Body>> {
    this.timeIsUp.throwIfAborted();
    const serving = this.servers.filter(({ isServing }) => isServing);
    const server = serving[this.calls++ % serving.length];
    if (!server) {
      throw new Error('no server is running');
    }
    try {
      const response = await fetch(server.url + path, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `Bearer ${this.tokens?.accessToken}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        // A signal of its own, because fetch leaves a listener on the one it is given.
        signal: AbortSignal.any([this.timeIsUp]),
      });
      const answer = response.status === 204 ? null : await response.json();
      return response.ok
        ? { outcome: 'ok', body: answer as Body }
        : { outcome: (answer as ErrorBody).code };
    } catch {
      return { outcome: 'no_reply' };
    }
  }
}
