import { useWindowDimensions, View } from 'react-native';
import { Label } from '../../components/Label';
import { Ring } from '../../components/Ring';
import { useLook } from '../../context/theme';
import { liftAt, type ShieldRecord } from '../../domain/shieldRecord';
import { timerText } from '../../domain/wording';
import { useClockText } from '../../hooks/useClockText';
import { useSessionNow } from '../../hooks/useSessionNow';

const LARGEST_RING = 288;
const MARGINS = 40;

const LOOKS = {
    session: { tone: 'accent', caption: 'Time left' },
    break: { tone: 'caution', caption: 'On a break' },
    unlock: { tone: 'good', caption: 'Unlocked' },
} as const;

/** The only part of the session's screen that a tick renders. A lift gets a countdown of its own. */
export function Countdown({ record }: { record: ShieldRecord }) {
    const { tw } = useLook();
    const { width } = useWindowDimensions();
    const { ofSessionTime } = useClockText();
    const now = useSessionNow();

    const lift = liftAt(record, now);
    const { from, until } = lift ?? { from: record.startedAt, until: record.endsAt };
    const { tone, caption } = LOOKS[lift?.kind ?? 'session'];

    return (
        <View accessible style={tw`grow justify-center`}>
            <Ring size={Math.min(LARGEST_RING, width - MARGINS)} share={(until - now) / (until - from)} tone={tone}>
                <Label size="caps" weight="strong" tone={lift ? tone : 'quiet'}>
                    {caption}
                </Label>
                <Label role="timer" size="countdown" weight="mid" tabular>
                    {timerText(until - now)}
                </Label>
                <Label tone="quiet" tabular maxFontSizeMultiplier={1.2}>
                    {lift ? 'Session ends' : 'Ends'} at {ofSessionTime(record.endsAt)}
                </Label>
            </Ring>
        </View>
    );
}
