import { format } from 'date-fns/format';

/** An instant by this device's clock. */
export const describeMoment = (instant: string | number): string => format(instant, 'd MMM yyyy, HH:mm');
