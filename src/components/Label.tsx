import { Text, type TextProps } from 'react-native';
import { useLook } from '../context/theme';
import type { FONTS, Signal } from '../theme/theme';

type Size = 'caps' | 'small' | 'body' | 'lead' | 'title' | 'large' | 'countdown' | 'distant';

export type Ink = 'ink' | 'quiet' | 'on-accent' | Signal;

interface Props extends TextProps {
    size?: Size;
    weight?: keyof typeof FONTS;
    tone?: Ink;
    tabular?: boolean;
    centered?: boolean;
}

export function Label({ size = 'body', weight = 'regular', tone = 'ink', tabular, centered, style, ...text }: Props) {
    const { tw } = useLook();
    const look = tw.style(`text-${size} font-${weight} text-${tone}`, {
        uppercase: size === 'caps',
        'tabular-nums': !!tabular,
        'text-center': !!centered,
    });
    // These two are larger than any text setting makes the rest.
    const scales = size !== 'countdown' && size !== 'distant';
    return <Text allowFontScaling={scales} {...text} style={[look, style]} />;
}
