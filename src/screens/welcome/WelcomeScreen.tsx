import { View } from 'react-native';
import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Flame, Shield, Smartphone } from '../../components/icons';
import { Label } from '../../components/Label';
import { Mark } from '../../components/Mark';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { PRODUCT } from '../../constants/product';
import { useLook } from '../../context/theme';
import type { ScreenProps } from '../../routes';
import { TroubleBanners } from '../parts/TroubleBanners';

const PROMISES = [
    { glyph: Shield, title: 'A block that holds', detail: 'Apps and websites stay shut until your session ends.' },
    { glyph: Flame, title: 'A habit that grows', detail: 'A daily goal, a streak and a look back at each week.' },
    {
        glyph: Smartphone,
        title: 'Private by design',
        detail: 'What you block never leaves your phone. No ads, no tracking.',
    },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
    const { tw } = useLook();
    return (
        <Screen>
            <Body>
                <TroubleBanners />
                <View style={tw`grow justify-center gap-6 pt-4`}>
                    <Mark />
                    <View style={tw`gap-2`}>
                        <Label role="heading" size="large" weight="strong">
                            {PRODUCT}
                        </Label>
                        <Label size="lead" tone="quiet">
                            Put a quiet wall between you and what distracts you.
                        </Label>
                    </View>
                    <Rows>
                        {PROMISES.map(promise => (
                            <Row key={promise.title} tone="accent" {...promise} />
                        ))}
                    </Rows>
                </View>
            </Body>
            <Footer>
                <Button label="Sign in" onPress={() => navigation.navigate('Email')} />
                <View style={tw`-mb-2 -mt-1 flex-row justify-center`}>
                    <Button
                        kind="plain"
                        label="Terms"
                        onPress={() => navigation.navigate('Legal', { page: 'terms' })}
                    />
                    <Button
                        kind="plain"
                        label="Privacy"
                        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
                    />
                </View>
            </Footer>
        </Screen>
    );
}
