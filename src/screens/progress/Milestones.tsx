import { MILESTONE_KINDS, type MilestoneKind } from '../../../common/kinds';
import { Award, Clock, Flame } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { useServices } from '../../context/services';
import { dateAt } from '../../domain/calendar';
import { MILESTONE_TARGETS, milestoneName } from '../../domain/milestones';
import { dateText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { selectMilestones, selectStreak, selectTally } from '../../store/selectors';

export function Milestones() {
    const { clock } = useServices();
    const earned = useAppSelector(selectMilestones);
    const soFar = { ...useAppSelector(selectTally), streakDays: useAppSelector(selectStreak).current };

    function standing(kind: MilestoneKind) {
        const earnedAt = earned.find(milestone => milestone.kind === kind)?.earnedAt;
        if (earnedAt) {
            const date = dateAt(Date.parse(earnedAt), clock.zone());
            return { glyph: Award, tone: 'good', detail: `Earned ${dateText(date, 'MMM D, YYYY')}` } as const;
        }
        const { measure, target } = MILESTONE_TARGETS[kind];
        return { glyph: measure === 'streakDays' ? Flame : Clock, value: `${soFar[measure]} of ${target}` };
    }

    return (
        <Section title="Milestones">
            <Rows>
                {MILESTONE_KINDS.map(kind => (
                    <Row key={kind} title={milestoneName(kind)} {...standing(kind)} />
                ))}
            </Rows>
        </Section>
    );
}
