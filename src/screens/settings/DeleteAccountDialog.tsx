import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { useAppDispatch } from '../../hooks/store';
import { deleteAccount } from '../../store/effects/account';

const CONFIRMATION = 'DELETE';

export function DeleteAccountDialog({ sessionWarning, onClose }: { sessionWarning: string; onClose(): void }) {
    const dispatch = useAppDispatch();
    const [typed, setTyped] = useState('');
    const confirmed = typed.trim().toUpperCase() === CONFIRMATION;

    return (
        <Dialog
            title="Delete your account?"
            text={`${sessionWarning}Your history, summaries, tasks and selection are erased from the server and from this phone. This can’t be undone.`}
            actions={[
                {
                    label: 'Delete account',
                    kind: 'danger',
                    disabled: !confirmed,
                    onPress: () => dispatch(deleteAccount()),
                },
            ]}
            onClose={onClose}>
            <Field
                label={`Type ${CONFIRMATION} to confirm`}
                value={typed}
                onChangeText={setTyped}
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </Dialog>
    );
}
