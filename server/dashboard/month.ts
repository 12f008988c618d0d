import { dateIn } from '@/domain/dates';

const MORE_THAN_A_MONTH_MS = 33 * 86_400_000;

/** The first millisecond after `from`, and no later than `to`, that passes the test. */
function firstInstant(from: number, to: number, test: (instant: number) => boolean): number {
  if (to - from <= 1) return to;
  const middle = Math.floor((from + to) / 2);
  return test(middle) ? firstInstant(from, middle, test) : firstInstant(middle, to, test);
}

/** The month of an instant in a time zone. Its ends are searched for, since midnight may be skipped there. */
export function monthAround(
  timeZone: string,
  instant: number,
): { month: string; start: number; end: number } {
  const monthAt = (time: number) => dateIn(timeZone, time).slice(0, 7);
  const month = monthAt(instant);
  return {
    month,
    start: firstInstant(instant - MORE_THAN_A_MONTH_MS, instant, (time) => monthAt(time) >= month),
    end: firstInstant(instant, instant + MORE_THAN_A_MONTH_MS, (time) => monthAt(time) > month),
  };
}
