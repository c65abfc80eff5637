import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../context/theme';
import { Button, type ButtonProps } from './Button';
import { Label } from './Label';
import { useModalTurn } from './modalTurn';
import { Rise } from './Rise';
import { Scroller } from './Scroller';
import { Toasts } from './Toasts';

export interface OverlayProps {
    title: string;
    text?: string;
    /** The main one first. */
    actions: ButtonProps[];
    /** A sheet sits on the bottom edge instead of in the middle. */
    sheet?: boolean;
    onClose(): void;
    children?: ReactNode;
}

export function Overlay({ title, text, actions, sheet, onClose, children }: OverlayProps) {
    const { tw } = useLook();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const clear = {
        paddingTop: top + 8,
        paddingBottom: sheet ? 0 : bottom + 8,
        paddingLeft: left,
        paddingRight: right,
    };
    const place = sheet
        ? tw.style('mt-auto rounded-t-card border-t', { paddingBottom: bottom })
        : tw.style('mx-4 my-auto rounded-card border');

    return (
        <Modal
            visible={useModalTurn()}
            aria-label={title}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-scrim`}>
                <View style={[tw`flex-1`, clear]}>
                    <Rise style={[tw`shrink border-line bg-surface`, place]}>
                        <Scroller contentContainerStyle={tw`gap-4 p-4`}>
                            <View style={tw`gap-1`}>
                                <Label role="heading" size={sheet ? 'title' : 'lead'} weight="strong">
                                    {title}
                                </Label>
                                {text !== undefined && <Label tone="quiet">{text}</Label>}
                            </View>
                            {children}
                            <View style={tw`gap-2`}>
                                {actions.map(action => (
                                    <Button key={action.label} {...action} />
                                ))}
                            </View>
                        </Scroller>
                    </Rise>
                </View>
            </KeyboardAvoidingView>
            <Toasts />
        </Modal>
    );
}
