import type { Direction } from '@liftlane/core/api/gates';
import type { HoursRow } from '@liftlane/core/api/hours';
import type { Rates } from '@liftlane/core/api/pricing';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface GarageTables {
  garages: {
    id: Generated<string>;
    seq: Generated<number>;
    name: string;
    address: string;
    city: string;
    lat: number;
    lon: number;
    timezone: string;
    helpPhone: string;
    capacityNote: string | null;
    heightLimitCm: number | null;
    sellerName: string | null;
    sellerAddress: string | null;
    sellerTaxId: string | null;
    hours: JSONColumnType<HoursRow[]>;
    rates: Rates;
    photoIds: Generated<string[]>;
    active: Generated<boolean>;
    addedAt: Date;
  };
  catalogVersion: { version: number };
  garageOperators: { garageId: string; userId: string };
  photos: {
    id: Generated<string>;
    garageId: string;
    large: Buffer;
    small: Buffer;
  };
  gates: {
    id: Generated<string>;
    seq: Generated<number>;
    garageId: string;
    name: string;
    direction: Direction;
    controllerId: string;
    codeSecret: string;
    hasVehicleSensor: Generated<boolean>;
    active: Generated<boolean>;
  };
}

export type GarageRow = Selectable<GarageTables['garages']>;
export type GateRow = Selectable<GarageTables['gates']>;
