import { SESSION_MINUTES } from '../../domain/session';
import { Body } from '../../components/Body';
import { Card } from '../../components/Card';
import { MinutesField, useMinutes } from '../../components/MinutesField';
import { Rows } from '../../components/Rows';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectHasAccess, selectRecord } from '../../store/selectors';
import { planEdited } from '../../store/slices/session';
import { GoalProgress } from '../parts/GoalProgress';
import { SelectionRow } from '../parts/SelectionRow';
import { ShieldBanner } from '../parts/ShieldBanner';
import { TroubleBanners } from '../parts/TroubleBanners';
import { LiveSessionCard } from './LiveSessionCard';
import { ModeCards } from './ModeCards';
import { StartBar } from './StartBar';
import { TodaySessions } from './TodaySessions';

export function TodayScreen() {
    const dispatch = useAppDispatch();
    const record = useAppSelector(selectRecord);
    const hasAccess = useAppSelector(selectHasAccess);
    const plan = useAppSelector(state => state.account.session.plan);
    const duration = useMinutes(plan.plannedMin, SESSION_MINUTES, plannedMin => dispatch(planEdited({ plannedMin })));
    const mode = hasAccess ? plan.mode : 'chill';

    return (
        <>
            <Body>
                <TroubleBanners />
                <ShieldBanner />
                <Card>
                    <GoalProgress />
                </Card>
                {record ? (
                    <LiveSessionCard record={record} />
                ) : (
                    <>
                        <ModeCards
                            chosen={mode}
                            canBlock={hasAccess}
                            onChoose={next => dispatch(planEdited({ mode: next }))}
                        />
                        <MinutesField label="Duration in minutes" minutes={duration} presets={[15, 25, 45, 60, 90]} />
                    </>
                )}
                <Rows>
                    <SelectionRow />
                </Rows>
                <TodaySessions />
            </Body>
            <StartBar mode={mode} commitDuration={duration.commit} />
        </>
    );
}
