import { displayName } from '../../../app.json';
import { iconOf } from '../../phone/apps';
import { desk } from '../desk';
import { Mark } from './Mark';

const { phone } = desk;

export const Launcher = () => (
    <section aria-label="Home screen" className="layer">
        <div className="apps grow">
            {phone.state.apps.map(app => (
                <button key={app.id} onClick={() => phone.show({ appId: app.id })}>
                    <img className="icon" alt="" src={iconOf(app)} />
                    {app.name}
                </button>
            ))}
        </div>
        <div className="apps dock">
            <button onClick={desk.openHushwall}>
                <Mark />
                {displayName}
            </button>
            <button onClick={() => phone.show('settings')}>
                <svg className="icon" viewBox="0 0 48 48" aria-hidden>
                    <path d="M14 19h20M14 29h20M20 15v8M28 25v8" />
                </svg>
                Settings
            </button>
        </div>
    </section>
);
