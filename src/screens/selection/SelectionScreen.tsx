import { useCallback, useEffect, useState } from 'react';
import { Body } from '../../components/Body';
import { CircleAlert } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { openSelection, type OpenSelection } from '../../store/effects/selection';
import { SelectionEditor } from './SelectionEditor';

export function SelectionScreen({ navigation, route }: ScreenProps<'SetupSelection' | 'Selection'>) {
    const dispatch = useAppDispatch();
    const [opened, setOpened] = useState<OpenSelection | 'loading' | 'failed'>('loading');
    const load = useCallback(() => dispatch(openSelection()).then(setOpened, () => setOpened('failed')), [dispatch]);
    useEffect(() => {
        load();
    }, [load]);

    const inSetup = route.name === 'SetupSelection';
    const moveOn = useCallback(
        () => (inSetup ? navigation.navigate('SetupGoal') : navigation.goBack()),
        [inSetup, navigation],
    );

    return (
        <Screen
            title="What to block"
            caption={inSetup ? 'Step 2 of 3' : 'Stays on this phone'}
            onBack={navigation.goBack}>
            {opened === 'loading' && <Waiting text="Looking for your apps" />}
            {opened === 'failed' && (
                <Body>
                    <Notice
                        icon={CircleAlert}
                        title="Your selection couldn’t be read"
                        text="Nothing was changed."
                        action={{ label: 'Try again', onPress: load }}
                    />
                </Body>
            )}
            {typeof opened === 'object' && <SelectionEditor opened={opened} onSaved={moveOn} />}
        </Screen>
    );
}
