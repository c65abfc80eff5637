import moment from 'moment';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

const ISO_DATE = 'YYYY-MM-DD';

export interface Zone {
    name: string;
    /** Minutes east of UTC at that instant. */
    offsetAt(at: number): number;
}

const onTheWall = (at: number, zone: Zone) => at + zone.offsetAt(at) * MINUTE;

/** A moment whose fields read as a clock in that zone does. */
export const localMoment = (at: number, zone: Zone) => moment.utc(onTheWall(at, zone));

export const dateAt = (at: number, zone: Zone) => localMoment(at, zone).format(ISO_DATE);

export const isoAt = (at: number) => new Date(at).toISOString();

export const shiftDate = (date: string, days: number) => moment.utc(date).add(days, 'days').format(ISO_DATE);

export const shiftTimeOfDay = (time: string, minutes: number) =>
    moment.utc(time, 'HH:mm').add(minutes, 'minutes').format('HH:mm');

export const mondayOf = (date: string) => moment.utc(date).startOf('isoWeek').format(ISO_DATE);

export const monthOf = (date: string) => date.slice(0, 7);

export const datesFrom = (first: string, length: number) => Array.from({ length }, (_, i) => shiftDate(first, i));

/** A time that daylight saving repeats means its first pass; one that it skips moves past the gap. */
export function instantOf(date: string, time: string, zone: Zone): number {
    const shown = moment.utc(`${date}T${time}`).valueOf();
    const byEarlierOffset = shown - zone.offsetAt(shown - DAY) * MINUTE;
    const byLaterOffset = shown - zone.offsetAt(shown + DAY) * MINUTE;
    return [byEarlierOffset, byLaterOffset].find(at => onTheWall(at, zone) === shown) ?? byEarlierOffset;
}
