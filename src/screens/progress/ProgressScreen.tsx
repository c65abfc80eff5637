import { counted } from '../../../common/amounts';
import { Body } from '../../components/Body';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { useLook } from '../../context/theme';
import { useAppSelector } from '../../hooks/store';
import { selectStreak } from '../../store/selectors';
import { Milestones } from './Milestones';
import { Summaries } from './Summaries';
import { WeekChart } from './WeekChart';

export function ProgressScreen() {
    const { tw } = useLook();
    const { current, best } = useAppSelector(selectStreak);
    return (
        <Body>
            <WeekChart />
            <Card style={tw`flex-row`}>
                <Figure label="Current streak" value={counted(current, 'day')} />
                <Figure label="Best streak" value={counted(best, 'day')} />
            </Card>
            <Milestones />
            <Summaries />
        </Body>
    );
}
