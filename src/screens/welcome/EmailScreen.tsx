import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { Label } from '../../components/Label';
import { Screen } from '../../components/Screen';
import { useSingleFlight } from '../../components/useSingleFlight';
import { useTyped } from '../../components/useTyped';
import { readEmail } from '../../domain/typed';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { requestCode } from '../../store/effects/account';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
    const dispatch = useAppDispatch();
    const typed = useTyped<string>('', readEmail);

    const [send, sending] = useSingleFlight(async () => {
        const email = typed.commit();
        if (email && (await dispatch(requestCode(email)))) {
            navigation.navigate('Code', { email });
        }
    });

    return (
        <Screen title="Sign in" onBack={navigation.goBack}>
            <Body>
                <Label tone="quiet">We’ll e-mail you a code. If you’re new here, that also creates your account.</Label>
                <Field
                    label="E-mail"
                    {...typed.field}
                    placeholder="name@example.org"
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoFocus
                    returnKeyType="send"
                    onSubmitEditing={send}
                />
            </Body>
            <Footer>
                <Button label="Send code" busy={sending} onPress={send} />
            </Footer>
        </Screen>
    );
}
