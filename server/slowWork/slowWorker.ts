import { constants, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { slowTasks } from './tasks';

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
workerpool.worker(slowTasks);
