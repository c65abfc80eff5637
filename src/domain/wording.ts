import moment from 'moment';
import { counted } from '../../common/amounts';
import type { Mode } from '../../common/kinds';
import { localMoment, SECOND, type Zone } from './calendar';
import type { SelectionCounts } from './selection';

export const MODE_NAMES: Record<Mode, string> = { chill: 'Chill', focus: 'Focus', lockin: 'Lock-in', sweat: 'Sweat' };

/** Rounds up, so that 0:00 shows only once the time is over. */
export function timerText(ms: number): string {
    const seconds = Math.max(0, Math.ceil(ms / SECOND));
    return moment.utc(seconds * SECOND).format(seconds >= 3600 ? 'H:mm:ss' : 'm:ss');
}

const clockPattern = (uses24Hours: boolean) => (uses24Hours ? 'HH:mm' : 'h:mm\u00a0A');

export const clockText = (at: number, zone: Zone, uses24Hours: boolean) =>
    localMoment(at, zone).format(clockPattern(uses24Hours));

export const timeOfDayText = (time: string, uses24Hours: boolean) =>
    moment.utc(time, 'HH:mm').format(clockPattern(uses24Hours));

export const dateText = (date: string, pattern: string) => moment.utc(date).format(pattern);

export function countsText({ appCount, categoryCount, webDomainCount }: SelectionCounts): string {
    const parts = [
        appCount > 0 && counted(appCount, 'app'),
        categoryCount > 0 && counted(categoryCount, 'category', 'categories'),
        webDomainCount > 0 && counted(webDomainCount, 'website'),
    ];
    return parts.filter(Boolean).join(', ') || 'Nothing chosen yet';
}
