import { Body } from '../../components/Body';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { MODE_NAMES } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { selectRecord } from '../../store/selectors';
import { MODE_ICONS } from '../parts/modeIcons';
import { ShieldBanner } from '../parts/ShieldBanner';
import { TroubleBanners } from '../parts/TroubleBanners';
import { Button } from '../../components/Button';
import { blocks } from '../../domain/shieldRecord';
import { BreakButton } from './BreakButton';
import { Countdown } from './Countdown';
import { EndEarlyButton } from './EndEarlyButton';
import { SessionFacts } from './SessionFacts';

export function ActiveSessionScreen({ navigation }: ScreenProps<'ActiveSession'>) {
    const record = useAppSelector(selectRecord);
    if (!record) {
        return null;
    }
    const { mode } = record;

    return (
        <Screen
            title="Session"
            onBack={navigation.goBack}
            action={<Tag label={MODE_NAMES[mode]} icon={MODE_ICONS[mode]} tone="accent" />}>
            <Body>
                <TroubleBanners />
                {blocks(mode) && <ShieldBanner />}
                <Countdown record={record} />
                <SessionFacts record={record} />
            </Body>
            <Footer>
                {mode === 'focus' && <BreakButton record={record} />}
                {mode === 'sweat' && (
                    <Button
                        label="Earn unlock"
                        icon={MODE_ICONS.sweat}
                        onPress={() => navigation.navigate('SweatCamera')}
                    />
                )}
                <EndEarlyButton record={record} />
            </Footer>
        </Screen>
    );
}
