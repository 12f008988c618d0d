import { format } from 'date-fns/format';

/** An instant by this device's clock. */
export const describeTime = (instant: string): string => format(instant, 'd MMM yyyy, HH:mm');
