import { THEME_CHOICES } from '../../../common/kinds';
import { Body } from '../../components/Body';
import { Eye, FileText, Info, LifeBuoy } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentBar } from '../../components/SegmentBar';
import { useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { selectProfile } from '../../store/selectors';
import { profileEdited } from '../../store/slices/user';
import { AccountSection } from './AccountSection';
import { FocusSection } from './FocusSection';

const THEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
    const { device } = useServices();
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);

    return (
        <Screen title="Settings" onBack={navigation.goBack}>
            <Body>
                <FocusSection />
                <Section title="Theme">
                    <SegmentBar
                        label="Theme"
                        values={THEME_CHOICES}
                        nameOf={theme => THEME_NAMES[theme]}
                        chosen={profile.theme}
                        onChoose={theme => dispatch(profileEdited({ theme }))}
                    />
                </Section>
                <Section title="About">
                    <Rows>
                        <Row glyph={LifeBuoy} title="Support" onPress={() => navigation.navigate('Support')} />
                        <Row
                            glyph={Eye}
                            title="Privacy"
                            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
                        />
                        <Row
                            glyph={FileText}
                            title="Terms"
                            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
                        />
                        <Row glyph={Info} title="Version" value={device.version} />
                    </Rows>
                </Section>
                <AccountSection />
            </Body>
        </Screen>
    );
}
