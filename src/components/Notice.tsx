import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLook } from '../context/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Glyph } from './Glyph';
import { Label } from './Label';

interface Props {
    icon: LucideIcon;
    title: string;
    text: string;
    action?: ButtonProps;
}

/** Stands where content would be, and says what to do next. */
export function Notice({ icon, title, text, action }: Props) {
    const { tw } = useLook();
    return (
        <Card style={tw`items-center py-6`}>
            <Glyph content={icon} />
            <View accessible style={tw`gap-1 self-stretch`}>
                <Label weight="strong" centered>
                    {title}
                </Label>
                <Label size="small" tone="quiet" centered>
                    {text}
                </Label>
            </View>
            {action && <Button {...action} />}
        </Card>
    );
}
