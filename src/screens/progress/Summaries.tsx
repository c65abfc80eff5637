import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { CalendarDays, CircleAlert, FileText, Hourglass } from '../../components/icons';
import { Label } from '../../components/Label';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { hadSession, weekBefore, weekText } from '../../domain/summaries';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { fetchEarlierSummaries, requestSummary, updateSummaries } from '../../store/effects/summaries';
import { selectDays, selectSummaries, selectToday } from '../../store/selectors';

const SHOWN_AT_FIRST = 3;

const STATUS_LOOKS = {
    pending: { glyph: Hourglass, detail: 'Pending' },
    ready: { glyph: FileText, tone: 'accent', detail: 'Ready' },
    failed: { glyph: CircleAlert, tone: 'caution', detail: 'Failed' },
} as const;

export function Summaries() {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const summaries = useAppSelector(selectSummaries);
    const hasMore = useAppSelector(state => state.status.earlierSummaries.hasMore);
    const lastWeek = weekBefore(useAppSelector(selectToday));
    const days = useAppSelector(selectDays);
    const [expanded, setExpanded] = useState(false);
    const shown = expanded ? summaries : summaries.slice(0, SHOWN_AT_FIRST);
    const failed = shown.find(summary => summary.status === 'failed');

    useFocusEffect(
        useCallback(() => {
            dispatch(updateSummaries());
        }, [dispatch]),
    );

    return (
        <Section title="Weekly summaries">
            <Rows>
                {summaries.every(summary => summary.weekStart !== lastWeek) && (
                    <Row
                        title={weekText(lastWeek)}
                        {...(hadSession(days, lastWeek)
                            ? STATUS_LOOKS.pending
                            : { glyph: CalendarDays, detail: 'Not enough data yet.' })}
                    />
                )}
                {shown.map(({ weekStart, status }) => (
                    <Row
                        key={weekStart}
                        title={weekText(weekStart)}
                        {...STATUS_LOOKS[status]}
                        onPress={() => navigation.navigate('WeeklySummary', { weekStart })}
                    />
                ))}
                {failed && (
                    <Button kind="plain" label="Retry" onPress={() => dispatch(requestSummary(failed.weekStart))} />
                )}
                {(expanded ? hasMore : shown.length < summaries.length) && (
                    <Button
                        kind="plain"
                        label="Show earlier weeks"
                        onPress={() => (expanded ? dispatch(fetchEarlierSummaries()) : setExpanded(true))}
                    />
                )}
            </Rows>
            <Label size="small" tone="quiet">
                Private to you. An AI model writes each one from your daily totals alone, never from your tasks or what
                you block.
            </Label>
        </Section>
    );
}
