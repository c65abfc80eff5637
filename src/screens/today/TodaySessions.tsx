import { Label } from '../../components/Label';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { blocks } from '../../domain/shieldRecord';
import { MODE_NAMES } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { useClockText } from '../../hooks/useClockText';
import { selectTodaySessions } from '../../store/selectors';
import { MODE_ICONS } from '../parts/modeIcons';

export function TodaySessions() {
    const sessions = useAppSelector(selectTodaySessions);
    const { ofWallTime } = useClockText();

    return (
        <Section title="Today’s sessions">
            {sessions.length === 0 ? (
                <Label tone="quiet">No sessions yet today.</Label>
            ) : (
                <Rows>
                    {sessions.map(({ id, mode, state, startedAt, endedAt, focusMinCounted }) => (
                        <Row
                            key={id}
                            glyph={MODE_ICONS[mode]}
                            title={state === 'abandoned' ? `${MODE_NAMES[mode]}, ended early` : MODE_NAMES[mode]}
                            detail={`${ofWallTime(Date.parse(startedAt))} – ${ofWallTime(Date.parse(endedAt))}`}
                            value={blocks(mode) ? `${focusMinCounted} min` : undefined}
                        />
                    ))}
                </Rows>
            )}
        </Section>
    );
}
