import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/theme';
import type { Signal } from '../theme/theme';
import { Glyph, type GlyphContent } from './Glyph';
import { ChevronRight } from './icons';
import { Label } from './Label';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

export interface RowProps {
    title: string;
    detail?: string;
    glyph?: GlyphContent;
    tone?: Signal;
    value?: string;
    /** Makes a pressable row a checkbox. */
    checked?: boolean;
    disabled?: boolean;
    onPress?(): void;
    children?: ReactNode;
}

export function Row({ title, detail, glyph, tone, value, checked, disabled, onPress, children }: RowProps) {
    const { tw, colors } = useLook();
    const layout = tw`min-h-14 flex-row items-center gap-3 px-4 py-2.5`;
    const content = (
        <>
            {glyph !== undefined && <Glyph content={glyph} tone={disabled ? undefined : tone} />}
            <View style={tw`flex-1`}>
                <Label weight="mid" tone={disabled ? 'quiet' : 'ink'}>
                    {title}
                </Label>
                {detail !== undefined && (
                    <Label size="small" tone="quiet">
                        {detail}
                    </Label>
                )}
            </View>
            {value !== undefined && (
                <Label tone="quiet" tabular style={tw`max-w-1/2 text-right`}>
                    {value}
                </Label>
            )}
            {children}
        </>
    );

    if (!onPress) {
        return (
            <View accessible={!children} style={layout}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            role={checked === undefined ? 'button' : 'checkbox'}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onPress()}
            // A disabled row says why, so it must stay readable.
            style={[layout, tw`opacity-100`]}>
            {content}
            {checked === undefined ? (
                !disabled && <ChevronRight size={18} color={colors.quiet} />
            ) : (
                <Tick checked={checked} />
            )}
        </Touchable>
    );
}
