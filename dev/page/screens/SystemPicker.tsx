import { Fragment, useState } from 'react';
import { APP_CATEGORIES } from '../../../src/domain/selection';
import type { Items } from '../../phone/state';
import { desk } from '../desk';

const { phone } = desk;

/** The real picker lists only sites that Safari has visited. */
const VISITED_SITES = ['chirp.example', 'headliner.example'];

export function SystemPicker({ draft }: { draft: Items }) {
    const [picked, setPicked] = useState(draft);
    const groups = [
        {
            kind: 'categories',
            items: APP_CATEGORIES.map(id => ({ id, name: id.charAt(0).toUpperCase() + id.slice(1) })),
        },
        { kind: 'apps', items: phone.state.apps },
        { kind: 'sites', items: VISITED_SITES.map(id => ({ id, name: id })) },
    ] as const;

    const tick = (kind: keyof Items, id: string, on: boolean) =>
        setPicked({ ...picked, [kind]: on ? [...picked[kind], id] : picked[kind].filter(other => other !== id) });

    return (
        <div role="dialog" aria-label="System picker" className="layer settings">
            <h2>Choose activities</h2>
            <div className="grow stack">
                {groups.map(({ kind, items }) => (
                    <Fragment key={kind}>
                        <h3>{kind}</h3>
                        <div className="card">
                            {items.map(({ id, name }) => (
                                <label key={id} className="row">
                                    {name}
                                    <input
                                        type="checkbox"
                                        checked={picked[kind].includes(id)}
                                        onChange={event => tick(kind, id, event.target.checked)}
                                    />
                                </label>
                            ))}
                        </div>
                    </Fragment>
                ))}
            </div>
            <button className="primary" onClick={() => phone.closePicker(picked)}>
                Done
            </button>
        </div>
    );
}
