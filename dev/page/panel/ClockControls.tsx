import { useState } from 'react';
import { instantOf, localMoment } from '../../../src/domain/calendar';
import { zoneNamed } from '../../phone/zones';
import { desk } from '../desk';
import { Toggle } from '../Toggle';
import { Choice, Folded } from './fields';

const { phone } = desk;
const { state } = phone;

const ZONES = [
    ...new Set([
        state.zone,
        'Pacific/Honolulu',
        'America/Los_Angeles',
        'America/New_York',
        'UTC',
        'Europe/London',
        'Europe/Berlin',
        'Asia/Kolkata',
        'Asia/Tokyo',
        'Pacific/Auckland',
    ]),
];

export function ClockControls() {
    const zone = zoneNamed(state.zone);
    const [typed, setTyped] = useState(() => localMoment(phone.now(), zone).format('YYYY-MM-DDTHH:mm'));
    const [date, time] = typed.split('T');
    const { clockLocked } = phone.restrictions();

    return (
        <Folded title="Clock and time zone">
            <div className="buttons">
                <input
                    aria-label="Date and time"
                    type="datetime-local"
                    max="9999-12-31T00:00"
                    value={typed}
                    onChange={event => setTyped(event.target.value)}
                />
                <button onClick={() => date && time && phone.setClock(instantOf(date, time, zone))}>Set clock</button>
            </div>
            {clockLocked && <p>iOS keeps the clock on automatic until the session ends.</p>}
            <Choice label="Time zone" value={state.zone} options={ZONES} onChange={name => phone.set({ zone: name })} />
            <Toggle label="24-hour clock" on={state.uses24Hours} onChange={uses24Hours => phone.set({ uses24Hours })} />
        </Folded>
    );
}
