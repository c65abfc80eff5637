import { Banner } from '../../components/Banner';
import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { CircleAlert, RefreshCw } from '../../components/icons';
import { Label } from '../../components/Label';
import { Screen } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useServices } from '../../context/services';
import { dateAt } from '../../domain/calendar';
import { weekText } from '../../domain/summaries';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { requestSummary } from '../../store/effects/summaries';
import { selectSummaries, selectToday } from '../../store/selectors';
import { Prose } from './Prose';

export function WeeklySummaryScreen({ navigation, route }: ScreenProps<'WeeklySummary'>) {
    const { weekStart } = route.params;
    const { clock } = useServices();
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const summaries = useAppSelector(selectSummaries);
    const { status, markdown } = summaries.find(summary => summary.weekStart === weekStart) ?? {};
    const usedToday = summaries.some(
        ({ generatedAt }) => generatedAt && dateAt(Date.parse(generatedAt), clock.zone()) === today,
    );

    return (
        <Screen title="Weekly summary" caption={weekText(weekStart)} onBack={navigation.goBack}>
            <Body>
                {status === undefined && <Label tone="quiet">Not enough data yet.</Label>}
                {status === 'pending' && <Waiting text="Writing your summary" />}
                {status === 'failed' && (
                    <Banner
                        icon={CircleAlert}
                        tone="caution"
                        title={markdown ? 'A new summary couldn’t be written' : 'This summary couldn’t be written'}
                        text="It will be tried again at the next launch."
                    />
                )}
                {markdown ? (
                    <Card>
                        <Prose markdown={markdown} />
                    </Card>
                ) : null}
            </Body>
            <Footer>
                {usedToday && (
                    <Label size="small" tone="quiet" centered>
                        One summary can be written a day. The next is tomorrow.
                    </Label>
                )}
                <Button
                    {...(status === 'failed' ? { label: 'Retry' } : { label: 'Regenerate', kind: 'secondary' })}
                    icon={RefreshCw}
                    disabled={usedToday || status === 'pending'}
                    onPress={() => dispatch(requestSummary(weekStart))}
                />
            </Footer>
        </Screen>
    );
}
