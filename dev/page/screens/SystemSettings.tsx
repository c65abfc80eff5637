import { displayName } from '../../../app.json';
import { desk } from '../desk';
import { Toggle } from '../Toggle';

const { phone } = desk;
const { state } = phone;

const flag = (label: string, name: 'usageAccess' | 'overlay' | 'liveActivities') => (
    <Toggle label={label} on={state[name]} onChange={on => phone.set({ [name]: on })} />
);

const permission = (label: string, name: 'notificationPermission' | 'cameraPermission') => (
    <Toggle
        label={label}
        on={state[name] === 'granted'}
        onChange={on => phone.set({ [name]: on ? 'granted' : 'denied' })}
    />
);

export function SystemSettings() {
    const ios = state.platform === 'ios';
    return (
        <section aria-label="System settings" className="layer settings">
            <h2>Settings</h2>
            <h3>What {displayName} may use</h3>
            <div className="card">
                <Toggle
                    label={ios ? 'Screen Time access' : 'Accessibility service'}
                    on={state.access === 'approved' || state.access === 'stalled'}
                    onChange={on => (on ? phone.grantAccess() : phone.revokeAccess())}
                />
                {!ios && flag('Usage access', 'usageAccess')}
                {!ios && flag('Display over other apps', 'overlay')}
            </div>
            <div className="card">
                {permission('Notifications', 'notificationPermission')}
                {permission('Camera', 'cameraPermission')}
                {ios && flag('Live Activities', 'liveActivities')}
            </div>
            <button className="primary" onClick={desk.openHushwall}>
                Back to {displayName}
            </button>
        </section>
    );
}
