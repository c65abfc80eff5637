import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { counted, spanText } from '../../../common/amounts';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Label } from '../../components/Label';
import { useLook } from '../../context/theme';
import { datesFrom, shiftDate } from '../../domain/calendar';
import { blankDay } from '../../domain/days';
import { total } from '../../domain/total';
import { dateText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { selectDays, selectGoalMin, selectToday } from '../../store/selectors';

const DAYS_SHOWN = 7;
const HEIGHT = 120;
const LOWEST_BAR = 3;
/** The part of a day's column that its bar fills. */
const BAR_SHARE = 0.56;

const across = (columns: number) => `${(100 * columns) / DAYS_SHOWN}%`;

export function WeekChart() {
    const { tw, colors } = useLook();
    const today = useAppSelector(selectToday);
    const goalMin = useAppSelector(selectGoalMin);
    const known = useAppSelector(selectDays);
    const days = datesFrom(shiftDate(today, 1 - DAYS_SHOWN), DAYS_SHOWN).map(
        date => known[date] ?? blankDay(date, goalMin),
    );

    const most = Math.max(goalMin, ...days.map(day => day.focusMin));
    const heightOf = (minutes: number) => Math.max(LOWEST_BAR, ((HEIGHT - 1) * minutes) / most);
    const goalLine = { x2: '100%', stroke: colors.quiet, strokeDasharray: '4 4' };

    return (
        <Card>
            <View style={tw`flex-row items-end gap-2`}>
                <Figure label="Last 7 days" value={spanText(total(days, day => day.focusMin))} />
                <View style={tw`shrink flex-row items-center gap-1.5`}>
                    <Svg aria-hidden width={20} height={2}>
                        <Line {...goalLine} y1={1} y2={1} />
                    </Svg>
                    <Label size="small" tone="quiet" tabular style={tw`shrink`}>
                        Goal {goalMin} min
                    </Label>
                </View>
            </View>
            <Svg aria-hidden width="100%" height={HEIGHT}>
                {days.map(({ date, focusMin, goalMet }, column) => (
                    <Rect
                        key={date}
                        x={across(column + (1 - BAR_SHARE) / 2)}
                        width={across(BAR_SHARE)}
                        y={HEIGHT - heightOf(focusMin)}
                        height={heightOf(focusMin)}
                        rx={Math.min(5, heightOf(focusMin) / 2)}
                        fill={focusMin > 0 ? colors.accent : colors.line}
                        fillOpacity={goalMet || focusMin === 0 ? 1 : 0.5}
                    />
                ))}
                <Line {...goalLine} y1={HEIGHT - heightOf(goalMin)} y2={HEIGHT - heightOf(goalMin)} />
            </Svg>
            <View style={tw`-mt-1 flex-row`}>
                {days.map(({ date, focusMin, goalMet }) => (
                    <View
                        key={date}
                        accessible
                        role="img"
                        aria-label={`${dateText(date, 'dddd')}: ${counted(focusMin, 'minute')}${goalMet ? ', goal met' : ''}`}
                        style={tw`flex-1`}>
                        <Label size="small" weight="strong" tabular centered maxFontSizeMultiplier={1.2}>
                            {focusMin}
                        </Label>
                        <Label
                            size="small"
                            tone={date === today ? 'accent' : 'quiet'}
                            centered
                            maxFontSizeMultiplier={1.2}>
                            {dateText(date, 'ddd')}
                        </Label>
                    </View>
                ))}
            </View>
        </Card>
    );
}
