import type { User } from '@liftlane/core/api/accounts';
import type { Generated, Selectable } from 'kysely';

export type CodePurpose = 'confirm_email' | 'reset_password';

export interface AccountTables {
  users: {
    id: Generated<string>;
    name: string;
    email: string;
    phone: string;
    passwordHash: string;
    role: Generated<User['role']>;
    emailConfirmed: Generated<boolean>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  signIns: {
    id: Generated<string>;
    userId: string;
    lastRefreshHash: string | null;
  };
  tokenPairs: {
    refreshHash: string;
    accessHash: string;
    parentHash: string | null;
    signInId: string;
    issuedAt: Date;
  };
  emailedCodes: {
    userId: string;
    purpose: CodePurpose;
    codeHash: string;
    triesLeft: number;
    expiresAt: Date;
  };
  vehicles: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    plate: string;
    region: string;
    make: string | null;
    model: string | null;
    colour: string | null;
    isRental: boolean;
    rentalEndsAt: Date | null;
    autoDelete: boolean;
    lastUsedAt: Date | null;
    deletedAt: Date | null;
  };
  paymentMethods: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    providerRef: string;
    label: string;
    isDefault: Generated<boolean>;
    removed: Generated<boolean>;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
export type VehicleRow = Selectable<AccountTables['vehicles']>;
export type CardRow = Selectable<AccountTables['paymentMethods']>;
