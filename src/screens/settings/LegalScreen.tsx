import { Screen } from '../../components/Screen';
import { LEGAL_PAGES, type LegalPage } from '../../constants/legal';
import { useServices } from '../../context/services';
import { useLook } from '../../context/theme';
import type { ScreenProps } from '../../routes';
import type { Theme } from '../../theme/theme';

const htmlOf = ({ title, sections }: LegalPage, { colors, scheme }: Theme) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>
html { color-scheme: ${scheme}; background: ${colors.page}; }
body { margin: 8px 16px 24px; color: ${colors.quiet}; font: 15px/1.5 Inter, -apple-system, Roboto, Arial, sans-serif; }
@supports (font: -apple-system-body) { body { font: -apple-system-subheadline; line-height: 1.5; } }
h2 { margin: 0; color: ${colors.ink}; font-size: 1.13em; font-weight: 600; }
p { margin: 4px 0 20px; }
</style>
${Object.entries(sections)
    .map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`)
    .join('')}
</html>`;

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
    const { PageView } = useServices();
    const page = LEGAL_PAGES[route.params.page];
    return (
        <Screen title={page.title} onBack={navigation.goBack}>
            <PageView title={page.title} html={htmlOf(page, useLook())} />
        </Screen>
    );
}
