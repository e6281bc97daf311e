import {
  signInReply,
  type TokenPair,
} from '@work-photos/shared/schemas/account';
import { z } from 'zod';
import type { Keychain } from '../../device/ports';
import { bestEffort } from '../bestEffort';
import { parseStored } from './Shelf';

const signInRecord = signInReply.extend({ serverUrl: z.string() });
export type SignInRecord = z.infer<typeof signInRecord>;

/** The sign-in in the keychain. */
export class StoredSignIn {
  private constructor(
    private readonly keychain: Keychain,
    public record: SignInRecord,
  ) {}

  static async read(keychain: Keychain) {
    const record = parseStored(await keychain.read(), signInRecord);
    return record && new StoredSignIn(keychain, record);
  }

  static async create(keychain: Keychain, record: SignInRecord) {
    await keychain.write(JSON.stringify(record));
    return new StoredSignIn(keychain, record);
  }

  /** A keychain that cannot be written must not stop uploads, so the tokens are used either way. */
  async keep(tokens: TokenPair) {
    const record = { ...this.record, ...tokens };
    await bestEffort(this.keychain.write(JSON.stringify(record)));
    this.record = record;
  }
}
