// A period is a month as YYYY-MM, and a date is YYYY-MM-DD, both in BUSINESS_TIME_ZONE.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { BUSINESS_TIME_ZONE } from '../../utils/time.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';
const DUE_DAY = 10;
const OVERDUE_DAY = 16;

export function getPeriod(time: Date): string {
  return dayjs(time).tz(BUSINESS_TIME_ZONE).format('YYYY-MM');
}

export function getPeriodStart(period: string): Date {
  return dayjs.tz(`${period}-01`, BUSINESS_TIME_ZONE).toDate();
}

export function getBusinessDate(time: Date): string {
  return dayjs(time).tz(BUSINESS_TIME_ZONE).format(DATE_FORMAT);
}

export function getDueDate(period: string): string {
  return dayjs.utc(period).add(1, 'month').date(DUE_DAY).format(DATE_FORMAT);
}

/** At `time`, an unpaid bill is overdue if it was due on or before the returned date. */
export function getOverdueCutoffDate(time: Date): string {
  return dayjs
    .utc(getBusinessDate(time))
    .subtract(OVERDUE_DAY - DUE_DAY, 'day')
    .format(DATE_FORMAT);
}
