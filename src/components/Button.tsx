import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';
import { pauseTaps, useTapsPaused } from './tapPause';
import { Touchable } from './Touchable';
import { useSingleFlight } from './useSingleFlight';

const KINDS = {
    primary: { box: 'bg-accent border-accent', ink: 'on-accent' },
    secondary: { box: 'bg-surface border-line', ink: 'ink' },
    danger: { box: 'bg-danger-tint border-transparent', ink: 'danger' },
    plain: { box: 'border-transparent', ink: 'accent' },
} as const;

export interface ButtonProps {
    label: string;
    /** While a promise that this returns is pending, the button spins and takes no second press. */
    onPress(): unknown;
    kind?: keyof typeof KINDS;
    icon?: LucideIcon;
    disabled?: boolean;
    /** For an action that the keyboard can start too. */
    busy?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon: Icon, disabled, busy }: ButtonProps) {
    const { tw, colors } = useLook();
    const { box, ink } = KINDS[kind];
    const [press, pressed] = useSingleFlight(onPress);
    const spinning = busy ?? pressed;
    const paused = useTapsPaused();

    return (
        <Touchable
            aria-busy={spinning}
            disabled={disabled}
            onPress={() => {
                pauseTaps();
                press();
            }}
            style={[
                tw`min-h-12 flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 ${box}`,
                paused && tw`pointer-events-none`,
            ]}>
            {spinning ? (
                <ActivityIndicator aria-hidden color={colors[ink]} />
            ) : (
                Icon && <Icon size={18} color={colors[ink]} />
            )}
            <Label weight="strong" tone={ink} centered style={tw`shrink`}>
                {label}
            </Label>
        </Touchable>
    );
}
