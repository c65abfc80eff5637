import { Body } from '../../components/Body';
import { Mail } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { ANSWERS } from '../../constants/answers';
import { PRODUCT } from '../../constants/product';
import { useServices } from '../../context/services';
import type { ScreenProps } from '../../routes';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
    const { supportEmail, version, openLink } = useServices().device;

    const write = () =>
        openLink(`mailto:${supportEmail}?subject=${encodeURIComponent(`${PRODUCT} ${version}`)}`).catch(() =>
            showToast(`No mail app opened. Write to ${supportEmail}.`),
        );

    return (
        <Screen title="Support" onBack={navigation.goBack}>
            <Body>
                <Rows>
                    <Row
                        glyph={Mail}
                        tone="accent"
                        title="Send a question or feedback"
                        detail={supportEmail}
                        onPress={write}
                    />
                </Rows>
                <Section title="Common questions">
                    <Rows>
                        {Object.entries(ANSWERS).map(([question, answer]) => (
                            <Row key={question} title={question} detail={answer} />
                        ))}
                    </Rows>
                </Section>
            </Body>
        </Screen>
    );
}
