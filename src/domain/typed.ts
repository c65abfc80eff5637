import { SIGN_IN_CODE_LENGTH, type Range } from '../../common/limits';
import { plainText } from '../../common/plainText';
import { cleanCode, cleanEmail, isEmail } from '../../common/signIn';
import { MAX_TITLE_LENGTH } from './tasks';

/** What typed text means, or why it can't be used. */
export type Reading<Value> = { value: Value; problem?: undefined } | { problem: string };

// The zeros of the Arabic, Persian, Devanagari, Bengali and Thai keypads.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function asciiDigit(character: string): string {
    const digit = ZEROS.map(zero => character.charCodeAt(0) - zero).find(offset => offset >= 0 && offset <= 9);
    return String(digit ?? character);
}

const plain = (typed: string) =>
    plainText(typed)
        .replace(/[\u0660-\u0e59]/g, asciiDigit)
        .replace(/\s+/g, ' ')
        .toLowerCase();

const SPAN = /^(?:(\d+(?:[.,]\d+)?) ?h(?:rs?|ours?)? ?)?(?:(\d+) ?(?:m|mins?|minutes?)?)?\.?$/;

/** Takes `45`, `45 min`, `1h 30` and `1.5 hours`. */
export function readMinutes(typed: string, { min, max }: Range): Reading<number> {
    const [, hours = '0', minutes = '0'] = SPAN.exec(plain(typed)) ?? [];
    const value = Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
    return value >= min && value <= max
        ? { value }
        : { problem: `Enter a whole number from ${min} to ${max} minutes.` };
}

const TIME_OF_DAY = /^(\d{1,2})(?:[:.h ]?(\d{2})|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Takes `9`, `9:30 pm`, `21.30` and `0930`; gives `HH:mm`. */
export function readTimeOfDay(typed: string): Reading<string> {
    const [, hourText, minuteText = '00', half] = TIME_OF_DAY.exec(plain(typed)) ?? [];
    const hour = Number(hourText);
    if (!(half ? hour >= 1 && hour <= 12 : hour <= 23) || Number(minuteText) > 59) {
        return { problem: 'Enter a time such as 9:00 AM or 18:30.' };
    }
    const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
    return { value: `${String(hourOfDay).padStart(2, '0')}:${minuteText}` };
}

/** One line of any script. An accented letter or a simple emoji counts as one character. */
export function readLine(typed: string, maxLength: number): Reading<string> {
    const line = typed
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
    const length = Array.from(line).length;
    if (length > maxLength) {
        return { problem: `Use at most ${maxLength} characters. This has ${length}.` };
    }
    return { value: plainText(line) === '' ? '' : line };
}

export function readTitle(typed: string): Reading<string> {
    const line = readLine(typed, MAX_TITLE_LENGTH);
    return line.problem === undefined && line.value === '' ? { problem: 'Give the task a title.' } : line;
}

export function readEmail(typed: string): Reading<string> {
    const value = cleanEmail(typed);
    return isEmail(value) ? { value } : { problem: 'Enter an e-mail address such as name@example.org.' };
}

export function readCode(typed: string): Reading<string> {
    const value = cleanCode(plain(typed));
    return value.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(value)
        ? { value }
        : { problem: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.` };
}
