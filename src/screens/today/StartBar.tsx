import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Mode } from '../../../common/kinds';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Play } from '../../components/icons';
import { showToast } from '../../components/Toasts';
import { itemCount } from '../../domain/selection';
import { SESSION_MINUTES, type SessionPlan } from '../../domain/session';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { beginSession } from '../../store/effects/session';
import { selectCounts, selectIsRunning } from '../../store/selectors';
import { LockInDialog } from './LockInDialog';

interface Props {
    mode: Mode;
    commitDuration(): number | undefined;
}

export function StartBar({ mode, commitDuration }: Props) {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const running = useAppSelector(selectIsRunning);
    const hasSelection = useAppSelector(state => itemCount(selectCounts(state)) > 0);
    const [toConfirm, setToConfirm] = useState<SessionPlan | null>(null);

    async function begin(plan: SessionPlan) {
        const result = await dispatch(beginSession(plan));
        // After a failure the dialog stays, and with it the toast that says why.
        if (result === 'running' || result === 'nothingSelected') {
            setToConfirm(null);
        }
        if (result === 'nothingSelected') {
            navigation.navigate('Selection');
        }
    }

    function start() {
        const plannedMin = commitDuration();
        if (plannedMin === undefined) {
            // The field and its message may be scrolled out of sight.
            showToast(`Check the duration. A session lasts ${SESSION_MINUTES.min} to ${SESSION_MINUTES.max} minutes.`);
            return undefined;
        }
        Keyboard.dismiss();
        return (mode === 'lockin' && hasSelection ? setToConfirm : begin)({ mode, plannedMin });
    }

    return (
        !running && (
            <Footer>
                <Button label="Start" icon={Play} onPress={start} />
                {toConfirm && (
                    <LockInDialog
                        plannedMin={toConfirm.plannedMin}
                        onConfirm={() => begin(toConfirm)}
                        onClose={() => setToConfirm(null)}
                    />
                )}
            </Footer>
        )
    );
}
