import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// Building a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

const dayFormatter = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

export function isTimeZone(timeZone: string): boolean {
  try {
    dayFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** The calendar date, `YYYY-MM-DD`, of an instant in a time zone. */
export function dateIn(timeZone: string, instant: number): string {
  const formatter = formatters.get(timeZone) ?? dayFormatter(timeZone);
  formatters.set(timeZone, formatter);
  const [month, day, year = ''] = formatter.format(instant).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

export const shiftDate = (date: string, days: number): string =>
  formatISO(addDays(parseISO(date), days), { representation: 'date' });

export const isoTime = (instant: number): string => new Date(instant).toISOString();

/** A valid instant as `isoTime` writes it. Most arrive so, and writing one is slow. */
export const inUtc = (instant: string): string =>
  /\.\d{3}Z$/.test(instant) ? instant : isoTime(Date.parse(instant));
