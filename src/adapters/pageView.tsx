import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import type { PageViewProps } from '../services/Services';

// An address outside this list would be handed to the browser instead of reaching the check below.
const EVERY_ORIGIN = ['*'];

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

export const createPageView = (WebView: ComponentType<WebViewProps>) =>
    function PageView({ title, html }: PageViewProps) {
        return (
            <WebView
                accessibilityLabel={title}
                source={{ html }}
                style={styles.page}
                javaScriptEnabled={false}
                allowsLinkPreview={false}
                originWhitelist={EVERY_ORIGIN}
                onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
            />
        );
    };
