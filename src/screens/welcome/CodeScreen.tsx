import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '../../../common/limits';
import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { Label } from '../../components/Label';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useSingleFlight } from '../../components/useSingleFlight';
import { useTyped } from '../../components/useTyped';
import { useLook } from '../../context/theme';
import { readCode } from '../../domain/typed';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { requestCode, signIn } from '../../store/effects/account';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
    const { email } = route.params;
    const { tw } = useLook();
    const dispatch = useAppDispatch();
    const typed = useTyped<string>('', readCode);

    const [submit, submitting] = useSingleFlight(() => {
        const code = typed.commit();
        return code && dispatch(signIn(email, code));
    });

    async function resend() {
        if (await dispatch(requestCode(email))) {
            showToast('A new code is on its way.');
        }
    }

    return (
        <Screen title="Check your inbox" onBack={navigation.goBack}>
            <Body>
                <Label tone="quiet">
                    We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Label weight="mid">{email}</Label>. It works for{' '}
                    {SIGN_IN_CODE_MINUTES} minutes.
                </Label>
                <Field
                    label="Code"
                    {...typed.field}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                    returnKeyType="done"
                    onSubmitEditing={submit}
                    style={tw`font-strong text-[22px] tracking-[4px] tabular-nums`}
                />
                <Button kind="plain" label="Send a new code" onPress={resend} />
            </Body>
            <Footer>
                <Button label="Continue" busy={submitting} onPress={submit} />
            </Footer>
        </Screen>
    );
}
