import { Eye, Info, Smartphone } from '../../components/icons';
import { Label } from '../../components/Label';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { PRODUCT } from '../../constants/product';
import { useServices } from '../../context/services';
import { useAppSelector } from '../../hooks/store';

/** Google Play requires this disclosure, on its own and before consent: what is read, why, and who gets it. */
export function AccessibilityDisclosure({ withSteps }: { withSteps: boolean }) {
    const { device } = useServices();
    const stalled = useAppSelector(state => state.status.access?.stalled);
    const steps = [
        `In Accessibility settings, tap ${PRODUCT}`,
        stalled ? 'Turn its switch off, then on again' : 'Turn its switch on, and allow',
        'Come back here',
    ];

    return (
        <>
            <Label tone="quiet">
                {PRODUCT} uses Android’s accessibility service to block the apps and websites that you choose.
            </Label>
            <Rows>
                <Row
                    glyph={Eye}
                    title="What it reads"
                    detail="Which apps are on screen and the address in your browser. Only during a session, even with this app closed."
                />
                <Row
                    glyph={Smartphone}
                    title="Where that goes"
                    detail="It is compared with your list on this phone. It is never stored, sent or shared."
                />
            </Rows>
            {withSteps && (
                <Section title="How to turn it on">
                    <Rows>
                        {steps.map((step, index) => (
                            <Row key={step} glyph={String(index + 1)} tone="accent" title={step} />
                        ))}
                        <Row
                            glyph={Info}
                            title="Is the switch greyed out?"
                            detail="Tap it once. Then open App info here and choose “Allow restricted settings” from its menu."
                            onPress={device.openSettings}
                        />
                    </Rows>
                </Section>
            )}
        </>
    );
}
