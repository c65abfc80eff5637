import { GOAL_MINUTES } from '../common/limits';
import { SESSION_MINUTES } from '../src/domain/session';
import { readCode, readEmail, readMinutes, readTimeOfDay, readTitle } from '../src/domain/typed';

describe('minutes', () => {
    test.each([
        ['5', 5],
        ['240', 240],
        [' 045 ', 45],
        ['45 Min.', 45],
        ['45  minutes', 45],
        ['1h30', 90],
        ['1 hr 30 mins', 90],
        ['1.5 hours', 90],
        ['1,5 h', 90],
        ['４５', 45],
        ['٤٥', 45],
        ['४५', 45],
        ['\u200e45\u00a0min', 45],
    ])('typed as %j are %d', (typed, value) => {
        expect(readMinutes(typed, SESSION_MINUTES)).toEqual({ value });
    });

    test.each(['4', '241', '', 'soon', '-25', '25.5', '1e2', '0x20', '2 5', '5 h', '9'.repeat(400)])(
        'typed as %j are refused with the range',
        typed => {
            expect(readMinutes(typed, SESSION_MINUTES)).toEqual({ problem: expect.stringContaining('5 to 240') });
        },
    );

    test('of a goal run from 15 to 600', () => {
        const refused = { problem: expect.stringContaining('15 to 600') };
        const readings = ['14', '15', '600', '601'].map(typed => readMinutes(typed, GOAL_MINUTES));
        expect(readings).toEqual([refused, { value: 15 }, { value: 600 }, refused]);
    });
});

describe('a time of day', () => {
    test.each([
        ['9', '09:00'],
        ['930', '09:30'],
        ['0930', '09:30'],
        ['21.30', '21:30'],
        ['18h30', '18:30'],
        ['18h', '18:00'],
        ['9:30\u202fPM', '21:30'],
        ['9 p.m.', '21:00'],
        ['12 am', '00:00'],
        ['12:15pm', '12:15'],
    ])('typed as %j is %s', (typed, value) => {
        expect(readTimeOfDay(typed)).toEqual({ value });
    });

    test.each(['', '24:00', '9:60', '9:5', '13 pm', '0 am', 'evening'])('typed as %j is refused', typed => {
        expect(readTimeOfDay(typed)).toEqual({ problem: expect.stringContaining('such as') });
    });
});

describe('a task’s title', () => {
    test.each(['写报告', 'كتابة التقرير', '<b>Tom & "Jerry"</b>', '👩‍💻', 'x'.repeat(120), '😀'.repeat(120)])(
        'is kept as typed, in any script (%#)',
        value => {
            expect(readTitle(`  ${value} `)).toEqual({ value });
        },
    );

    test('pasted over several lines becomes one', () => {
        expect(readTitle('Draft\r\n\treport\u0000')).toEqual({ value: 'Draft report' });
    });

    test.each(['', ' \n ', '\u200b\u2060'])('with nothing to see (%j) is refused', typed => {
        expect(readTitle(typed)).toEqual({ problem: expect.stringContaining('title') });
    });

    test('of 121 characters is refused with the limit', () => {
        expect(readTitle('x'.repeat(121))).toEqual({ problem: expect.stringContaining('120') });
    });
});

describe('signing in', () => {
    test('cleans an address', () => {
        expect(readEmail(' Name@Example.org\u200b ')).toEqual({ value: 'name@example.org' });
    });

    test.each(['', 'name', 'name@example', 'a b@example.org', 'a@example.org, b@example.org'])(
        'refuses the address %j',
        typed => {
            expect(readEmail(typed)).toEqual({ problem: expect.stringContaining('e-mail address') });
        },
    );

    test.each([' 012 345\n', '012-345', '٠١٢٣٤٥'])('reads the code %j', typed => {
        expect(readCode(typed)).toEqual({ value: '012345' });
    });

    test.each(['', '12345', '1234567', '12345o'])('refuses the code %j', typed => {
        expect(readCode(typed)).toEqual({ problem: expect.stringContaining('6 digits') });
    });
});
