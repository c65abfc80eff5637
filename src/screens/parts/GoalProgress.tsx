import { View } from 'react-native';
import { spanText } from '../../../common/amounts';
import { Flame } from '../../components/icons';
import { Label } from '../../components/Label';
import { Ring } from '../../components/Ring';
import { useLook } from '../../context/theme';
import { useAppSelector } from '../../hooks/store';
import { selectStreak, selectTodayStat } from '../../store/selectors';

export function GoalProgress() {
    const { tw, colors } = useLook();
    const { focusMin, goalMin, goalMet } = useAppSelector(selectTodayStat);
    const { current } = useAppSelector(selectStreak);

    return (
        <View style={tw`flex-row items-center gap-4`}>
            <View accessible role="img" aria-label={`${focusMin} of ${goalMin} focus minutes today`}>
                <Ring size={116} share={focusMin / goalMin} tone={goalMet ? 'good' : 'accent'}>
                    <Label size="title" weight="strong" tabular maxFontSizeMultiplier={1.3}>
                        {focusMin}
                    </Label>
                    <Label size="small" tone="quiet" tabular maxFontSizeMultiplier={1.1}>
                        of {goalMin} min
                    </Label>
                </Ring>
            </View>
            <View accessible style={tw`flex-1 gap-1`}>
                <Label size="caps" weight="strong" tone="quiet">
                    Daily goal
                </Label>
                <Label size="lead" weight="strong" tabular>
                    {goalMet ? 'Goal met' : `${spanText(goalMin - focusMin)} to\u00a0go`}
                </Label>
                <View style={tw`flex-row items-center gap-1.5`}>
                    <Flame size={16} color={current > 0 ? colors.caution : colors.quiet} />
                    <Label size="small" tone="quiet" style={tw`shrink`}>
                        {current}-day streak
                    </Label>
                </View>
            </View>
        </View>
    );
}
