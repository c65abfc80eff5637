import { displayName } from '../../../app.json';
import { desk, SIZES } from '../desk';
import { Toggle } from '../Toggle';
import { CameraControls } from './CameraControls';
import { ClockControls } from './ClockControls';
import { FaultControls } from './FaultControls';
import { Buttons, Choice, Group } from './fields';
import { SampleHistory } from './SampleHistory';
import { TimeControls } from './TimeControls';

const { phone } = desk;

function switchTo(platform: string) {
    const query = new URLSearchParams(window.location.search);
    query.set('platform', platform);
    window.location.search = query.toString();
}

export const Panel = () => (
    <section aria-label="Controls" className="panel stack">
        <header>
            <h1>{displayName} dev phone</h1>
            <p>The real app on a simulated phone. It blocks nothing real.</p>
        </header>
        <Group title="Sign-in mail">
            {desk.mail ? (
                <div>
                    <b>{desk.mail.subject}</b>
                    <p>To {desk.mail.to}</p>
                </div>
            ) : (
                <p>Sign in with any address, and its code shows here.</p>
            )}
        </Group>
        <Group title="Phone">
            <Buttons
                actions={{
                    [`Open ${displayName}`]: desk.openHushwall,
                    'Home screen': phone.background,
                    'Lock screen': () => phone.show('lock'),
                }}
            />
            <Buttons
                actions={{
                    'Kill app': phone.kill,
                    Reboot: phone.reboot,
                    'Grant access': phone.grantAccess,
                    'Revoke access': phone.revokeAccess,
                }}
            />
            <Choice
                label="Platform"
                value={phone.state.platform}
                options={['android', 'ios']}
                names={{ android: 'Android', ios: 'iOS' }}
                onChange={switchTo}
            />
            <Choice
                label="Screen size"
                value={desk.setup.size}
                options={SIZES}
                onChange={size => desk.arrange({ size })}
            />
            <Toggle
                label="Dark system theme"
                on={phone.state.systemTheme === 'dark'}
                onChange={on => phone.set({ systemTheme: on ? 'dark' : 'light' })}
            />
            <Toggle label="Offline" on={desk.setup.offline} onChange={offline => desk.arrange({ offline })} />
            <SampleHistory />
        </Group>
        <TimeControls />
        <CameraControls />
        <ClockControls />
        <FaultControls />
    </section>
);
