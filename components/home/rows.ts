import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { shiftDate } from '@/domain/dates';
import { listingDate } from '@/domain/status';
import type { AuditListing } from '@/services/work/views';

/** A day's heading, or an audit. */
export type Row = string | AuditListing;

function headingOf(date: string, today: string): string {
  const near = { [today]: 'Today', [shiftDate(today, 1)]: 'Tomorrow', [shiftDate(today, -1)]: 'Yesterday' };
  return near[date] ?? format(parseISO(date), 'EEEE d MMMM yyyy');
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Audits under their days: soonest first, or with `isNewestFirst` the other way. */
export function rowsByDay(listings: readonly AuditListing[], today: string, isNewestFirst: boolean): Row[] {
  const dated = listings.map((listing) => ({ listing, date: listingDate(listing.audit, today) }));
  dated.sort(
    (a, b) =>
      (isNewestFirst ? -1 : 1) * compare(a.date, b.date) || compare(a.listing.unitName, b.listing.unitName),
  );
  return dated.flatMap(({ listing, date }, index) =>
    date === dated[index - 1]?.date ? [listing] : [headingOf(date, today), listing],
  );
}
