import { useState } from 'react';
import { DAY, MINUTE } from '../../../src/domain/calendar';
import { desk } from '../desk';
import { Buttons, Group } from './fields';

const { phone } = desk;

const LONGEST = 3650 * DAY;

export function TimeControls() {
    const [minutes, setMinutes] = useState('60');
    const span = Math.round(Number(minutes) * MINUTE);
    const unusable = !(span > 0 && span <= LONGEST);

    return (
        <Group title="Let time pass">
            <Buttons
                actions={{
                    '1 min': () => phone.passTime(MINUTE),
                    '5 min': () => phone.passTime(5 * MINUTE),
                    '25 min': () => phone.passTime(25 * MINUTE),
                    '1 day': () => phone.passTime(DAY),
                }}
            />
            <div className="buttons">
                <input
                    aria-label="Minutes"
                    type="number"
                    min="0"
                    value={minutes}
                    onChange={event => setMinutes(event.target.value)}
                />
                <button disabled={unusable} onClick={() => phone.passTime(span)}>
                    Pass minutes
                </button>
                <button disabled={unusable} onClick={() => phone.reboot({ offFor: span })}>
                    Switch off that long
                </button>
            </div>
        </Group>
    );
}
