import type { LucideIcon } from 'lucide-react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'role' | 'style' | 'onPress' | 'aria-label'> {
    label: string;
    on: boolean;
    icon?: LucideIcon;
}

export function Pill({ label, on, icon: Icon, style, ...touchable }: Props) {
    const { tw, colors } = useLook();
    const face = on ? 'border-accent bg-accent-tint' : 'border-line bg-surface';
    return (
        <Touchable
            aria-checked={on}
            {...touchable}
            style={[
                tw`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-control border px-3 ${face}`,
                style,
            ]}>
            {Icon && <Icon size={14} color={on ? colors.accent : colors.quiet} />}
            <Label size="small" weight="mid" tone={on ? 'accent' : 'ink'} tabular>
                {label}
            </Label>
        </Touchable>
    );
}
