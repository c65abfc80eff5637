import { iconOf } from '../../phone/apps';
import { desk } from '../desk';
import { Browser } from './Browser';
import { ShieldCover } from './ShieldCover';

const { phone } = desk;

export function OtherApp({ id }: { id: string }) {
    const app = phone.state.apps.find(installed => installed.id === id)!;
    const shield = phone.shieldOnApp(id);
    if (shield) {
        return <ShieldCover shield={shield} onClose={phone.background} />;
    }
    return (
        <section aria-label={app.name} className="layer">
            {app.browser ? (
                <Browser id={id} />
            ) : (
                <div className="centred">
                    <img className="icon" alt="" src={iconOf(app)} />
                    <h2>{app.name} is open</h2>
                    <p>An invented app, here to be blocked.</p>
                </div>
            )}
        </section>
    );
}
