import { gps } from './gps';
import { createTracker } from './tracking';

export const locator = createTracker(gps);
