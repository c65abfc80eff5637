import { Body } from '../components/Body';
import { CircleAlert } from '../components/icons';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { PRODUCT } from '../constants/product';
import { useAppDispatch } from '../hooks/store';
import { readStoreAgain } from '../store/effects/account';

export function UnreadableScreen() {
    const dispatch = useAppDispatch();
    return (
        <Screen title={PRODUCT}>
            <Body>
                <Notice
                    icon={CircleAlert}
                    title="Your data couldn’t be read"
                    text="Nothing was changed. Check that the phone has free space and that the app is up to date."
                    action={{ label: 'Try again', onPress: () => dispatch(readStoreAgain()) }}
                />
            </Body>
        </Screen>
    );
}
