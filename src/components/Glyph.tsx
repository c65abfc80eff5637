import type { LucideIcon } from 'lucide-react-native';
import { Image, View } from 'react-native';
import { useLook } from '../context/theme';
import type { Signal } from '../theme/theme';
import { Label } from './Label';

/** An icon, a letter or number, or a picture's address. */
export type GlyphContent = LucideIcon | string | { uri: string };

export function Glyph({ content: Content, tone }: { content: GlyphContent; tone?: Signal }) {
    const { tw, colors } = useLook();
    const square = tw`size-9 items-center justify-center rounded-control`;

    if (typeof Content === 'object' && 'uri' in Content) {
        return <Image aria-hidden source={Content} style={square} />;
    }
    return (
        <View aria-hidden style={[square, tw.style(tone ? `bg-${tone}-tint` : 'bg-raised')]}>
            {typeof Content === 'string' ? (
                <Label weight="strong" tone={tone} allowFontScaling={false}>
                    {Content}
                </Label>
            ) : (
                <Content size={18} color={colors[tone ?? 'ink']} />
            )}
        </View>
    );
}
