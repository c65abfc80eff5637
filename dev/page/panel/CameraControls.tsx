import { desk } from '../desk';
import { Buttons, Group } from './fields';

const { perform } = desk.figure;

export const CameraControls = () => (
    <Group title="In front of the camera">
        <Buttons actions={{ '20 squats': () => perform('squat'), '20 jumping jacks': () => perform('jumpingJack') }} />
        <Buttons
            actions={{
                Stand: () => perform('stand'),
                'Come too close': () => perform('tooClose'),
                Leave: () => perform('leave'),
            }}
        />
    </Group>
);
