import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';

export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

    return (
        leaving && (
            <Dialog
                title="Leave without saving?"
                text="Your changes to what is blocked will be lost."
                actions={[{ label: 'Discard changes', kind: 'danger', onPress: () => navigation.dispatch(leaving) }]}
                closeLabel="Keep editing"
                onClose={() => setLeaving(null)}
            />
        )
    );
}
