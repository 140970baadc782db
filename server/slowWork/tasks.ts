import {
  findWeakness,
  hashPassword,
  matchesPassword,
} from '../accounts/passwordTasks';
import { renderSign } from '../gates/renderSign';
import { renderInvoice } from '../invoices/renderInvoice';
import { resizePhoto } from '../photos/resizePhoto';

/** Work that takes the processor for tens of milliseconds, which a driver at a gate must not queue behind. */
export const slowTasks = {
  findWeakness,
  hashPassword,
  matchesPassword,
  renderInvoice,
  renderSign,
  resizePhoto,
};

type SlowTasks = typeof slowTasks;

export type RunSlowTask = <Name extends keyof SlowTasks>(
  name: Name,
  ...input: Parameters<SlowTasks[Name]>
) => Promise<Awaited<ReturnType<SlowTasks[Name]>>>;
