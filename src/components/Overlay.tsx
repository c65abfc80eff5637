import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../context/theme';
import { Button, type ButtonProps } from './Button';
import { Label } from './Label';
import { Rise } from './Rise';
import { Toasts } from './Toasts';

const waiting: (() => void)[] = [];

/** iOS presents one modal at a time, so a later one waits until those before it have closed. */
function useTurn() {
    const [due, setDue] = useState(false);
    useEffect(() => {
        const show = () => setDue(true);
        waiting.push(show);
        waiting[0]?.();
        return () => {
            waiting.splice(waiting.indexOf(show), 1);
            waiting[0]?.();
        };
    }, []);
    return due;
}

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
    const { top, bottom } = useSafeAreaInsets();
    const place = sheet
        ? tw.style('mt-auto rounded-t-card border-t', { paddingBottom: bottom })
        : tw.style('mx-4 my-auto rounded-card border');

    return (
        <Modal
            visible={useTurn()}
            aria-label={title}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-scrim`}>
                <View style={tw.style('flex-1', { paddingTop: top + 8, paddingBottom: sheet ? 0 : bottom + 8 })}>
                    <Rise style={[tw`shrink border-line bg-surface`, place]}>
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-4 p-4`}>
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
                        </ScrollView>
                    </Rise>
                </View>
            </KeyboardAvoidingView>
            <Toasts />
        </Modal>
    );
}
