import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { LogOut, Mail, Trash, User } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useClockText } from '../../hooks/useClockText';
import { signOut } from '../../store/effects/account';
import { selectProfile, selectRecord } from '../../store/selectors';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { NameDialog } from './valueDialogs';

export function AccountSection() {
    const dispatch = useAppDispatch();
    const { email, displayName } = useAppSelector(selectProfile);
    const record = useAppSelector(selectRecord);
    const { ofSessionTime } = useClockText();
    const [asking, setAsking] = useState<'name' | 'signOut' | 'delete' | null>(null);

    const close = () => setAsking(null);
    const locked = record?.mode === 'lockin' && {
        disabled: true,
        detail: `Back at ${ofSessionTime(record.endsAt)}, after Lock-in`,
    };
    const sessionWarning = record ? 'This ends the running session. ' : '';

    return (
        <Section title="Account">
            <Rows>
                <Row glyph={Mail} title="E-mail" detail={email || 'Not available'} />
                <Row
                    glyph={User}
                    title="Display name"
                    detail={displayName || 'Not set'}
                    onPress={() => setAsking('name')}
                />
                <Row glyph={LogOut} title="Sign out" {...locked} onPress={() => setAsking('signOut')} />
                <Row
                    glyph={Trash}
                    tone="danger"
                    title="Delete account"
                    {...locked}
                    onPress={() => setAsking('delete')}
                />
            </Rows>
            {asking === 'name' && <NameDialog onClose={close} />}
            {asking === 'signOut' && (
                <Dialog
                    title="Sign out?"
                    text={`${sessionWarning}Your tasks and selection stay on this phone for when you sign in again.`}
                    actions={[{ label: 'Sign out', onPress: () => dispatch(signOut()) }]}
                    onClose={close}
                />
            )}
            {asking === 'delete' && <DeleteAccountDialog sessionWarning={sessionWarning} onClose={close} />}
        </Section>
    );
}
