import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Label } from '../../components/Label';
import { useServices } from '../../context/services';
import { useLook } from '../../context/theme';
import type { ShieldRecord } from '../../domain/shieldRecord';
import { MODE_NAMES, timerText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { useSessionNow } from '../../hooks/useSessionNow';
import { describeSession } from '../../store/describeSession';
import { MODE_ICONS } from '../parts/modeIcons';

function TimeLeft({ until }: { until: number }) {
    return (
        <Label size="title" weight="strong" tabular>
            {timerText(until - useSessionNow())}
        </Label>
    );
}

export function LiveSessionCard({ record }: { record: ShieldRecord }) {
    const { tw } = useLook();
    const { clock } = useServices();
    const navigation = useNavigation();
    const stateText = useAppSelector(state => describeSession(record, state, clock).state);

    return (
        <Card style={tw`border-accent`}>
            <View accessible style={tw`gap-2`}>
                <View style={tw`flex-row items-center gap-3`}>
                    <Glyph content={MODE_ICONS[record.mode]} tone="accent" />
                    <Label weight="strong" style={tw`flex-1`}>
                        {MODE_NAMES[record.mode]}
                    </Label>
                    <TimeLeft until={record.endsAt} />
                </View>
                <Label size="small" tone="quiet">
                    {stateText}
                </Label>
            </View>
            <Button label="Open session" onPress={() => navigation.navigate('ActiveSession')} />
        </Card>
    );
}
