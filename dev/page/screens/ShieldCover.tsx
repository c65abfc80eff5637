import type { Shield } from '../../phone/shield';
import { coloursOf } from '../colours';
import { desk } from '../desk';
import { Mark } from './Mark';

export function ShieldCover({ shield, onClose }: { shield: Shield; onClose(): void }) {
    function close() {
        desk.phone.fireTrigger();
        onClose();
    }

    return (
        <section aria-label="Shield" className="layer shield" style={coloursOf(shield.scheme)}>
            <div className="centred">
                <Mark />
                <h2>{shield.title}</h2>
                <b>{shield.subject}</b>
                <p>{shield.detail}</p>
                {shield.reason && <p>{shield.reason}</p>}
            </div>
            <button className="primary" onClick={close}>
                Close
            </button>
        </section>
    );
}
