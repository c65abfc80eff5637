import type { LucideIcon } from 'lucide-react-native';
import { useLook } from '../context/theme';
import { Touchable } from './Touchable';

interface Props {
    icon: LucideIcon;
    /** What a screen reader says. */
    label: string;
    onPress(): void;
    disabled?: boolean;
}

export function GlyphButton({ icon: Icon, label, onPress, disabled }: Props) {
    const { tw, colors } = useLook();
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={tw`size-11 items-center justify-center rounded-control border border-line bg-surface`}>
            <Icon size={20} color={colors.ink} />
        </Touchable>
    );
}
