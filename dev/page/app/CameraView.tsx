import { useEffect, useEffectEvent, useState } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import type { NativeProps } from '../../../src/native/PoseCameraNativeComponent';
import { dark } from '../../../src/theme/dark';
import { FIGURE_ASPECT } from '../../movement';
import { FRAME_MS } from '../figure';

const { phone, figure } = window.parent.desk;

// Chains of MediaPipe's landmarks. A line from the nose to itself, drawn wide, is the head.
const STROKES = [
    { landmarks: [0, 0], width: 0.09 },
    { landmarks: [15, 13, 11, 12, 14, 16], width: 0.025 },
    { landmarks: [27, 25, 23, 11, 12, 24, 26, 28], width: 0.025 },
    { landmarks: [23, 24], width: 0.025 },
];
const room = { width: '100%', height: '100%', background: dark.raised };

const eventOf = <Payload,>(nativeEvent: Payload) => ({ nativeEvent }) as NativeSyntheticEvent<Payload>;

export function CameraView({ style, onLandmarks, onFailure }: NativeProps) {
    const [points, setPoints] = useState<number[]>([]);
    const [camera] = useState(phone.state.camera);

    const fail = useEffectEvent(() => onFailure?.(eventOf({ reason: camera })));
    const capture = useEffectEvent(() => {
        for (const frame of phone.screen() === 'hushwall' ? figure.nextFrames() : []) {
            onLandmarks?.(eventOf(frame));
            setPoints(frame.points);
        }
    });

    useEffect(() => {
        if (camera !== 'working') {
            fail();
            return;
        }
        const timer = setInterval(() => capture(), FRAME_MS);
        return () => {
            clearInterval(timer);
            figure.perform('stand');
        };
    }, [camera]);

    const place = (landmark: number) => `${(points[3 * landmark] ?? 0) * FIGURE_ASPECT},${points[3 * landmark + 1]}`;

    return (
        <View style={style}>
            <svg role="img" aria-label="Simulated camera" viewBox={`0 0 ${FIGURE_ASPECT} 1`} style={room}>
                <g fill="none" stroke={dark.quiet} strokeLinecap="round" strokeLinejoin="round">
                    {points.length > 0 &&
                        STROKES.map(({ landmarks, width }) => (
                            <polyline key={landmarks[0]} points={landmarks.map(place).join(' ')} strokeWidth={width} />
                        ))}
                </g>
            </svg>
        </View>
    );
}
