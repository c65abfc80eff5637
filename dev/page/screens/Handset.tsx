import { displayName } from '../../../app.json';
import { clockText } from '../../../src/domain/wording';
import { zoneNamed } from '../../phone/zones';
import { coloursOf } from '../colours';
import { desk } from '../desk';
import { Launcher } from './Launcher';
import { LockScreen } from './LockScreen';
import { OtherApp } from './OtherApp';
import { SystemPicker } from './SystemPicker';
import { SystemPrompt } from './SystemPrompt';
import { SystemSettings } from './SystemSettings';

const { phone } = desk;

export function Handset() {
    const { platform, zone, uses24Hours, systemTheme, appTheme } = phone.state;
    const [screen, prompt, draft] = [phone.screen(), phone.prompt(), phone.picker()];
    const [width, height] = desk.setup.size.split('×').map(Number);
    const inFront = screen === 'hushwall';
    const colours = coloursOf(inFront && appTheme !== 'system' ? appTheme : systemTheme);
    const time = clockText(phone.now(), zoneNamed(zone), uses24Hours);

    return (
        <section aria-label="Simulated phone" className={`handset ${platform}`} style={{ ...colours, width, height }}>
            <div className="status-bar">
                <span>{time}</span>
                <span>{desk.setup.offline ? 'Offline' : 'Wi-Fi'}</span>
            </div>
            <div className="display">
                {phone.isRunning() && (
                    <iframe key={desk.launchCount} id="app" title={displayName} src="/app/" inert={!inFront} />
                )}
                {screen === 'home' && <Launcher />}
                {screen === 'lock' && <LockScreen time={time} />}
                {screen === 'settings' && <SystemSettings />}
                {typeof screen === 'object' && <OtherApp key={screen.appId} id={screen.appId} />}
                {inFront && draft && <SystemPicker draft={draft} />}
                {inFront && prompt && <SystemPrompt kind={prompt} />}
            </div>
            <button className="home-bar" aria-label="Home" onClick={phone.background} />
        </section>
    );
}
