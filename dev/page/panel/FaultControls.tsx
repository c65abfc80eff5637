import { inventApp, manyApps, UNKNOWN_BROWSER } from '../../phone/apps';
import { desk } from '../desk';
import { Toggle } from '../Toggle';
import { Buttons, Choice, Folded } from './fields';

const { phone } = desk;
const { state } = phone;
const ios = state.platform === 'ios';

const fault = (label: string, name: 'timersRefused' | 'triggersLost' | 'storageFull') => (
    <Toggle label={label} on={state[name]} onChange={on => phone.set({ [name]: on })} />
);

export const FaultControls = () => (
    <>
        <Folded title="Install and erase">
            <Buttons
                actions={{
                    'Install a social app': () => phone.install(inventApp('Murmur', 'social')),
                    'Install 500 apps': () => phone.install(...manyApps()),
                    'Install an unknown browser': () => phone.install(UNKNOWN_BROWSER),
                }}
            />
            <Buttons actions={{ 'Reinstall the app': phone.reinstall, 'Erase this phone': desk.erase }} />
            {phone.restrictions().removalDenied && <p>iOS lets no app be removed until Lock-in ends.</p>}
        </Folded>
        <Folded title="Things that go wrong">
            <Choice
                label="Permission prompts"
                value={state.prompts}
                options={['ask', 'allow', 'deny', 'never']}
                names={{ ask: 'Ask me', allow: 'Always allow', deny: 'Always deny', never: 'Never answer' }}
                onChange={prompts => phone.set({ prompts })}
            />
            <Choice
                label="Camera"
                value={state.camera}
                options={['working', 'noCamera', 'noModel']}
                names={{ working: 'Working', noCamera: 'No camera', noModel: 'No pose model' }}
                onChange={camera => phone.set({ camera })}
            />
            {fault('Timers are refused', 'timersRefused')}
            {ios && fault('Monitor callbacks are lost', 'triggersLost')}
            {fault('Storage is full', 'storageFull')}
            <Buttons
                actions={{
                    'Damage the shield record': phone.damageRecord,
                    'Damage the store': phone.damageStore,
                    ...(ios ? { 'Wake the monitor': phone.fireTrigger } : { 'Stall the service': phone.stallAccess }),
                }}
            />
        </Folded>
    </>
);
