import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Footer } from '../../components/Footer';
import { Label } from '../../components/Label';
import { SegmentBar } from '../../components/SegmentBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/services';
import { useLook } from '../../context/theme';
import type { Exercise } from '../../domain/pose';
import type { ShieldRecord } from '../../domain/shieldRecord';
import { REPS_PER_SET } from '../../domain/unlocks';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useClockText } from '../../hooks/useClockText';
import { useUnlockMinLeft } from '../../hooks/useUnlockMinLeft';
import type { CameraFailure } from '../../services/PoseCamera';
import { finishSet } from '../../store/effects/session';
import { selectSessionState } from '../../store/selectors';
import { useReps } from './useReps';

const EXERCISES = {
    squat: { name: 'Squats', cue: 'Hips below your knees' },
    jumpingJack: { name: 'Jumping jacks', cue: 'Hands above your head' },
};
const FRAMING_HINTS = { nobody: 'Step into view', stepBack: 'Step back' };

interface Props {
    record: ShieldRecord;
    onFailure(reason: CameraFailure): void;
    onDone(): void;
}

export function RepCounting({ record, onFailure, onDone }: Props) {
    const { tw } = useLook();
    const { poseCamera, device } = useServices();
    const dispatch = useAppDispatch();
    const { ofSessionTime } = useClockText();
    const left = useUnlockMinLeft(record);
    const unlock = useAppSelector(selectSessionState) === 'unlocked' ? record.lifts.at(-1) : undefined;
    const [exercise, setExercise] = useState<Exercise>('squat');
    /** A set that the phone failed to record. The reps were done, so it can be claimed again. */
    const [unclaimed, setUnclaimed] = useState<Exercise | null>(null);

    const claim = async (done: Exercise) => setUnclaimed((await dispatch(finishSet(done))) === undefined ? done : null);
    const { reps, framing, onFrame } = useReps(exercise, claim);
    const hint = framing === 'good' ? undefined : FRAMING_HINTS[framing];
    useAnnouncement(hint ?? String(reps));

    useEffect(() => {
        device.keepAwake(true);
        return () => device.keepAwake(false);
    }, [device]);

    return (
        <>
            <Body>
                <SegmentBar
                    label="Exercise"
                    values={['squat', 'jumpingJack'] as const}
                    nameOf={kind => EXERCISES[kind].name}
                    chosen={exercise}
                    onChoose={setExercise}
                />
                <View
                    accessible
                    role="img"
                    aria-label={`${reps} of ${REPS_PER_SET} reps`}
                    style={tw`-mb-4 -mt-2 flex-row items-baseline justify-center gap-2`}>
                    <Label size="distant" weight="strong" tabular>
                        {reps}
                    </Label>
                    <Label size="large" weight="mid" tone="quiet" tabular>
                        / {REPS_PER_SET}
                    </Label>
                </View>
                <Label size="title" weight="mid" tone={unlock ? 'good' : 'quiet'} centered maxFontSizeMultiplier={1.1}>
                    {unlock ? `Unlocked until ${ofSessionTime(unlock.until)}` : EXERCISES[exercise].cue}
                </Label>
                <View style={tw`min-h-40 grow items-center overflow-hidden rounded-card bg-raised p-3`}>
                    <poseCamera.Preview onFrame={onFrame} onFailure={onFailure} />
                    {hint !== undefined && (
                        <Card style={tw`py-2`}>
                            <Label size="large" weight="strong" tone="caution" centered allowFontScaling={false}>
                                {hint}
                            </Label>
                        </Card>
                    )}
                </View>
                <Card style={tw`flex-row py-3`}>
                    <Figure label="Left this session" value={`${left.session} min`} />
                    <Figure label="Left today" value={`${left.day} min`} />
                </Card>
            </Body>
            <Footer>
                {unclaimed && <Button label="Claim your unlock" onPress={() => claim(unclaimed)} />}
                <Button kind={unlock ? 'primary' : 'secondary'} label="Done" onPress={onDone} />
            </Footer>
        </>
    );
}
