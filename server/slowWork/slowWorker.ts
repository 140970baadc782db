import workerpool from 'workerpool';
import { slowTasks } from './tasks';

workerpool.worker(slowTasks);
