import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLook } from '../context/theme';
import type { Signal } from '../theme/theme';
import { Button, type ButtonProps } from './Button';
import { Label } from './Label';

interface Props {
    icon: LucideIcon;
    tone: Signal;
    title: string;
    text: string;
    action?: ButtonProps;
}

export function Banner({ icon: Icon, tone, title, text, action }: Props) {
    const { tw, colors } = useLook();
    return (
        <View role="status" style={tw`gap-3 rounded-card bg-${tone}-tint p-4`}>
            <View style={tw`flex-row gap-3`}>
                <Icon size={20} color={colors[tone]} />
                <View accessible style={tw`flex-1`}>
                    <Label weight="strong">{title}</Label>
                    <Label size="small">{text}</Label>
                </View>
            </View>
            {action && <Button kind="secondary" {...action} />}
        </View>
    );
}
