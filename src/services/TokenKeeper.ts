import type { Tokens } from '@liftlane/core/api/accounts';
import type { Device } from '../device/Device';
import type { Failure, Reply } from './failure';

/** The keychain's tokens, held in memory so that no request waits for the keychain. */
export class TokenKeeper {
  private current?: Promise<Tokens | null>;
  private renewal?: Promise<Failure | undefined>;

  constructor(private readonly keychain: Device['keychain']) {}

  read(): Promise<Tokens | null> {
    // An entry that the phone can no longer decrypt is as good as none.
    this.current ??= this.keychain.read().catch(() => null);
    return this.current;
  }

  save(tokens: Tokens): Promise<void> {
    this.current = Promise.resolve(tokens);
    return this.keychain.write(tokens);
  }

  clear(): Promise<void> {
    this.current = Promise.resolve(null);
    return this.keychain.clear();
  }

  /** Trades refused tokens for new ones, once, however many requests they were refused on. */
  renew(
    refused: Tokens,
    trade: () => Promise<Reply>,
  ): Promise<Failure | undefined> {
    this.renewal ??= this.replace(refused, trade).finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  private async replace(
    refused: Tokens,
    trade: () => Promise<Reply>,
  ): Promise<Failure | undefined> {
    if ((await this.read()) !== refused) {
      return undefined;
    }
    const { data, error } = await trade();
    // The user may have signed out meanwhile.
    if (!error && (await this.read()) === refused) {
      await this.save(data as Tokens);
    }
    return error;
  }
}
