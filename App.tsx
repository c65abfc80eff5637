import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CurrentServices } from './src/context/services';
import { Shell } from './src/navigation/Shell';
import type { Services } from './src/services/Services';
import type { OpenStore } from './src/store/openStore';
import { runStores } from './src/store/runStores';

export function App({ services }: { services: Services }) {
    const [open, setOpen] = useState<{ store: OpenStore['store']; serial: number }>();
    useEffect(
        () => runStores(services, store => setOpen(last => ({ store, serial: (last?.serial ?? 0) + 1 }))),
        [services],
    );

    // Until the store is open the native window shows, already in the stored theme.
    return (
        <GestureHandlerRootView>
            {/* One for all screens: a screen's own would miss a keyboard that stayed up from the one before. */}
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <CurrentServices value={services}>
                        {open && (
                            <Provider key={open.serial} store={open.store}>
                                <Shell />
                            </Provider>
                        )}
                    </CurrentServices>
                </SafeAreaProvider>
            </KeyboardAvoidingView>
        </GestureHandlerRootView>
    );
}
