import type { WebViewProps } from 'react-native-webview';

const fill = { flex: 1, width: '100%', border: 0 };

export function WebView({ source, accessibilityLabel }: WebViewProps) {
    const html = source && 'html' in source ? source.html : '';
    return <iframe title={accessibilityLabel} sandbox="allow-same-origin" srcDoc={html} style={fill} />;
}
