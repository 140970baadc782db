import { type QueryCreator, sql } from 'kysely';
import type pg from 'pg';
import type { Database, Write } from '../database/connect';
import type { Tables } from '../database/tables';
import { lockStay } from './stays';
import type { Stay, StayChange } from './tables';

type Decide<Result> = (edit: StayEdit) => Promise<Result> | Result;

/** Raised by the schema when a stay is saved from a version that is no longer its latest. */
const STALE_EDIT = '40001';

/**
 * Collects changes to a stay and the rows that go with them, and saves them as one statement.
 * That is one round trip, and no lock waits on the network.
 */
export class StayEdit {
  private readonly changes: StayChange = {};
  private readonly writes: Write[] = [];
  /** The stay as it will be once saved. */
  stay: Stay;

  constructor(
    readonly db: Database,
    stay: Stay,
  ) {
    this.stay = stay;
    this.change({ version: stay.version + 1 });
  }

  change(change: StayChange): Stay {
    Object.assign(this.changes, change);
    this.stay = { ...this.stay, ...change };
    return this.stay;
  }

  include(write: Write): void {
    this.writes.push(write);
  }

  async save(): Promise<void> {
    let statement: QueryCreator<Tables> = this.db;
    for (const [index, write] of this.writes.entries()) {
      statement = statement.with(`write${index}`, db => sql`(${write(db)})`);
    }
    await statement
      .updateTable('sessions')
      .set(this.changes)
      .where('id', '=', this.stay.id)
      .execute();
  }
}

/**
 * Decides from the stay as last seen, and saves. If anyone has changed or locked it since, nothing
 * is saved and `decide` runs again under the lock, so it must act only through the edit.
 */
export async function editStay<Result>(
  db: Database,
  lastSeen: Stay,
  decide: Decide<Result>,
): Promise<Result> {
  const edit = new StayEdit(db, lastSeen);
  let isDecided = false;
  try {
    const result = await decide(edit);
    isDecided = true;
    await edit.save();
    return result;
  } catch (error) {
    // An outdated stay can also make `decide` throw, so only what it throws under the lock counts.
    if (isDecided && (error as pg.DatabaseError).code !== STALE_EDIT) {
      throw error;
    }
    return lockAndEditStay(db, lastSeen.id, decide);
  }
}

export function lockAndEditStay<Result>(
  db: Database,
  id: string,
  decide: Decide<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const edit = new StayEdit(trx, await lockStay(trx, id));
    const result = await decide(edit);
    await edit.save();
    return result;
  });
}
