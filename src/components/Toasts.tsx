import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useLook } from '../context/theme';
import { Info } from './icons';
import { Label } from './Label';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_FOR_MS = 5000;

function Message({ text }: { text?: string }) {
    const { tw, colors } = useLook();
    useAnnouncement(text);
    return (
        <View role="alert" style={tw`mx-4 flex-row gap-3 self-stretch rounded-card border border-quiet bg-raised p-4`}>
            <Info size={20} color={colors.ink} />
            <Label weight="mid" style={tw`flex-1`}>
                {text}
            </Label>
        </View>
    );
}

const config: ToastConfig = { message: ({ text1, isVisible }) => isVisible && <Message text={text1} /> };

export const showToast = (text1: string) => Toast.show({ text1 });

const hosts: ((newest: boolean) => void)[] = [];
const tellHosts = () => hosts.forEach(tell => tell(tell === hosts.at(-1)));

/** The library shows a toast in whichever host rendered last, which may be the one under a modal. */
function useIsNewestHost() {
    const [newest, setNewest] = useState(true);
    useEffect(() => {
        hosts.push(setNewest);
        tellHosts();
        return () => {
            hosts.splice(hosts.indexOf(setNewest), 1);
            tellHosts();
        };
    }, []);
    return newest;
}

export function Toasts() {
    const { top } = useSafeAreaInsets();
    return (
        useIsNewestHost() && <Toast type="message" config={config} topOffset={top + 8} visibilityTime={SHOWN_FOR_MS} />
    );
}
