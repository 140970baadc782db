import type { AccountTables } from '../accounts/tables';
import type { DeskTables } from '../desk/tables';
import type { GarageTables } from '../garages/tables';
import type { InvoiceTables } from '../invoices/tables';
import type { ParkingTables } from '../parking/tables';

/** The schema that the migrations build, as the query builder sees it. A `seq` column gives the order of creation. */
export type Tables = AccountTables &
  GarageTables &
  ParkingTables &
  InvoiceTables &
  DeskTables;
