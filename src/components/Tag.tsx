import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLook } from '../context/theme';
import type { Signal } from '../theme/theme';
import { Label } from './Label';

export function Tag({ label, tone, icon: Icon }: { label: string; tone: Signal; icon?: LucideIcon }) {
    const { tw, colors } = useLook();
    return (
        <View style={tw`flex-row items-center gap-1.5 self-center rounded-full bg-${tone}-tint px-3 py-1`}>
            {Icon && <Icon size={14} color={colors[tone]} />}
            <Label size="small" weight="strong" tone={tone} maxFontSizeMultiplier={1.2}>
                {label}
            </Label>
        </View>
    );
}
