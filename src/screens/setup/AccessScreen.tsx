import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ShieldCheck, ShieldOff } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { requestAccess } from '../../store/effects/access';
import { selectHasAccess } from '../../store/selectors';
import { AccessibilityDisclosure } from './AccessibilityDisclosure';
import { ScreenTimeExplanation } from './ScreenTimeExplanation';

export function AccessScreen({ navigation, route }: ScreenProps<'SetupAccess' | 'Access'>) {
    const { accessibilityService } = useServices().blocker.abilities;
    const dispatch = useAppDispatch();
    const hasAccess = useAppSelector(selectHasAccess);
    const [asked, setAsked] = useState(false);

    const inSetup = route.name === 'SetupAccess';
    const moveOn = () => (inSetup ? navigation.navigate('SetupSelection') : navigation.goBack());
    const consent = accessibilityService ? 'Agree and open settings' : 'Allow access';

    // Not awaited: the prompt may never answer, and the user must be able to go on.
    function ask() {
        setAsked(true);
        dispatch(requestAccess());
    }

    return (
        <Screen title="Screen-time access" {...(inSetup ? { caption: 'Step 1 of 3' } : { onBack: navigation.goBack })}>
            {/* A new key scrolls back to the top, where the answer shows. */}
            <Body key={`${asked}-${hasAccess}`}>
                {hasAccess && (
                    <Banner
                        icon={ShieldCheck}
                        tone="good"
                        title="Access is on"
                        text="Your sessions can block apps and websites."
                    />
                )}
                {asked && !hasAccess && (
                    <Banner
                        icon={ShieldOff}
                        tone="caution"
                        title="Blocking is unavailable"
                        text="Access isn’t on yet. Chill works without it."
                    />
                )}
                {accessibilityService ? <AccessibilityDisclosure withSteps={!hasAccess} /> : <ScreenTimeExplanation />}
            </Body>
            <Footer>
                {hasAccess ? (
                    <Button label="Continue" onPress={moveOn} />
                ) : (
                    <>
                        <Button label={asked ? 'Retry' : consent} onPress={ask} />
                        <Button kind="secondary" label="Not now" onPress={moveOn} />
                    </>
                )}
            </Footer>
        </Screen>
    );
}
