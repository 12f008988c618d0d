import { serveJob } from '../workers/serveJob';
import { readChecklist } from './readChecklist';

void serveJob(readChecklist);
