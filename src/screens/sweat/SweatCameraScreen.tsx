import { useEffect, useState } from 'react';
import { Body } from '../../components/Body';
import { CameraOff } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useServices } from '../../context/services';
import { MINUTES_PER_SET, REPS_PER_SET } from '../../domain/unlocks';
import { useAppSelector } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import type { CameraFailure } from '../../services/PoseCamera';
import { selectRecord } from '../../store/selectors';
import { RepCounting } from './RepCounting';

const OBSTACLES = {
    denied: {
        title: 'Camera access is off',
        text: 'The camera counts your reps, so there is no unlock without it. Nothing it sees is stored or sent.',
    },
    noCamera: {
        title: 'The camera isn’t available',
        text: 'This phone has no front camera, or another app is using it.',
    },
    noModel: {
        title: 'Reps can’t be counted',
        text: 'Movement detection didn’t start on this phone. Updating the app may help.',
    },
};

export function SweatCameraScreen({ navigation }: ScreenProps<'SweatCamera'>) {
    const { poseCamera, device } = useServices();
    const record = useAppSelector(selectRecord);
    const [camera, setCamera] = useState<'asking' | 'on' | 'denied' | CameraFailure>('asking');

    useEffect(() => {
        const heed = (answer: Promise<boolean>) =>
            answer.then(
                allowed => setCamera(allowed ? 'on' : 'denied'),
                () => setCamera('denied'),
            );
        heed(poseCamera.requestAccess());
        return device.onForeground(() => heed(poseCamera.hasAccess()));
    }, [poseCamera, device]);

    return (
        <Screen
            title="Earn unlock"
            caption={`${REPS_PER_SET} reps earn ${MINUTES_PER_SET} minutes`}
            onBack={navigation.goBack}>
            {camera === 'asking' && <Waiting text="The camera counts your reps. Nothing it sees is stored or sent." />}
            {camera === 'on' && record && (
                <RepCounting record={record} onFailure={setCamera} onDone={navigation.goBack} />
            )}
            {camera !== 'asking' && camera !== 'on' && (
                <Body>
                    <Notice
                        icon={CameraOff}
                        {...OBSTACLES[camera]}
                        action={
                            camera === 'denied'
                                ? { label: 'Open settings', onPress: device.openSettings }
                                : { label: 'Try again', onPress: () => setCamera('on') }
                        }
                    />
                </Body>
            )}
        </Screen>
    );
}
