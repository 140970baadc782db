import type { Logger } from 'pino';
import type { Database } from '../database/connect';
import type { Router } from '../routing/Router';
import { searchKey } from './searchKey';
import type { GarageRow } from './tables';

export interface CatalogEntry {
  garage: GarageRow;
  /** The name and the city, as search sees them. */
  searchText: string;
  /** Sorts by name, and is unique. */
  sortKey: string;
}

/** The active garages by id, held in memory. Each read checks for an edit on any server, so it is never stale. */
export interface Catalog {
  read(): Promise<Map<string, CatalogEntry>>;
}

// Short enough for a cursor, in any script.
const SORTED_LETTERS = 100;

const WATCH_EVERY_MS = 1000;

export function createCatalog(db: Database, router: Router): Catalog {
  let loadedVersion = -1;
  let entries = new Map<string, CatalogEntry>();

  async function load(version: number): Promise<void> {
    const garages = await db
      .selectFrom('garages')
      .selectAll()
      .where('active', '=', true)
      .execute();
    // A later version may have been loaded while this one was on its way.
    if (version > loadedVersion) {
      loadedVersion = version;
      entries = new Map(garages.map(garage => [garage.id, toEntry(garage)]));
      router.setDestinations(garages);
    }
  }

  return {
    async read() {
      const { version } = await db
        .selectFrom('catalogVersion')
        .select('version')
        .executeTakeFirstOrThrow();
      if (version > loadedVersion) {
        await load(version);
      }
      return entries;
    },
  };
}

/** Starts the work on a garage's routes before the first driver asks, whichever server added it. Returns a function that stops it. */
export function watchCatalog(catalog: Catalog, log: Logger): () => void {
  const timer = setInterval(() => {
    catalog
      .read()
      .catch((err: unknown) =>
        log.warn({ err }, 'could not check for edited garages'),
      );
  }, WATCH_EVERY_MS);
  return () => clearInterval(timer);
}

function toEntry(garage: GarageRow): CatalogEntry {
  const name = searchKey(garage.name);
  return {
    garage,
    searchText: `${name} ${searchKey(garage.city)}`,
    sortKey: `${[...name].slice(0, SORTED_LETTERS).join('')}\n${garage.id}`,
  };
}
