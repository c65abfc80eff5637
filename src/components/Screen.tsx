import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLook } from '../context/theme';
import { GlyphButton } from './GlyphButton';
import { ArrowLeft } from './icons';
import { Label } from './Label';

interface Props {
    title?: string;
    /** A short line under the title. */
    caption?: string;
    onBack?(): void;
    action?: ReactNode;
    children: ReactNode;
}

/** A page that stays clear of the system bars. */
export function Screen({ title, caption, onBack, action, children }: Props) {
    const { tw } = useLook();
    return (
        <SafeAreaView role="main" style={tw`flex-1 bg-page`}>
            {title !== undefined && (
                <View style={tw`flex-row items-center gap-3 px-4 pb-2 pt-3`}>
                    {onBack && <GlyphButton icon={ArrowLeft} label="Back" onPress={onBack} />}
                    <View style={tw`flex-1`}>
                        <Label role="heading" size="title" weight="strong" maxFontSizeMultiplier={1.3}>
                            {title}
                        </Label>
                        {caption !== undefined && (
                            <Label size="small" tone="quiet">
                                {caption}
                            </Label>
                        )}
                    </View>
                    {action}
                </View>
            )}
            {children}
        </SafeAreaView>
    );
}
