import { serveJob } from '../workers/serveJob';
import { writeReport } from './writeReport';

void serveJob(writeReport);
