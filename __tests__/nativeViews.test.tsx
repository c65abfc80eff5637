import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { App } from '../App';
import { Countdown } from '../src/screens/session/Countdown';
import { plan, readyApp } from './support/app';

// Libraries set these off.
const KNOWN_WARNINGS = /Dependencies should only be used on the web|InteractionManager|outdated JSX transform/;
const insets = { top: 20, right: 0, bottom: 0, left: 0 };

let app, warn;

async function fire(element, ...event) {
    fireEvent(element, ...event);
    await act(app.settle);
}
const tap = (name, role = 'button', scope = screen) => fire(scope.getByRole(role, { name }), 'press');

beforeEach(async () => {
    warn = jest
        .spyOn(console, 'warn')
        .mockImplementation(() => {})
        .mockClear();
    app = await readyApp();
    await app.run(plan('First'), plan('Second'), plan('Third'));
    await app.pass(1);
    render(<App services={app.freshServices()} />);
    await fire(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent: { insets } });
});

afterEach(() => expect(warn.mock.calls.filter(([text]) => !KNOWN_WARNINGS.test(text))).toEqual([]));

describe('on React Native’s own components', () => {
    test('a screen reader moves a task down and up, but not past the top', async () => {
        async function move(title, actionName) {
            const handle = screen.getByRole('button', { name: `Reorder ${title}` });
            expect(handle.props.accessibilityActions.map(action => action.name)).toContain(actionName);
            await fire(handle, 'accessibilityAction', { nativeEvent: { actionName } });
            return screen.getAllByRole('checkbox').map(box => box.props.accessibilityLabel);
        }

        await tap('Tasks', 'tab');
        expect(await move('First', 'moveDown')).toEqual(['Second', 'First', 'Third']);
        expect(await move('Third', 'moveUp')).toEqual(['Second', 'Third', 'First']);
        expect(await move('Second', 'moveUp')).toEqual(['Second', 'Third', 'First']);
    });

    test('Start opens the session, where a tick renders only the countdown', async () => {
        await tap('Start');
        await act(() => app.pass(0));
        const viewsIn = part => part.findAll(node => typeof node.type === 'string');
        const before = new Set(viewsIn(screen.root).map(view => view.props));

        await act(() => app.pass(1 / 60));
        const rendered = viewsIn(screen.root).filter(view => !before.has(view.props));
        const countdown = viewsIn(screen.UNSAFE_getByType(Countdown));
        expect(screen.getByText('24:59')).toBeOnTheScreen();
        // Today's card, under this screen, has a countdown too.
        expect(rendered.filter(view => !countdown.includes(view)).map(view => view.props.children)).toEqual(['24:59']);
    });

    test('a switch has a name', async () => {
        await tap('Settings');
        expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Notifications');
    });

    test('a failure in a dialog is told above that dialog', async () => {
        await tap('Settings');
        await tap('Delete account');
        const dialog = within(screen.UNSAFE_getByType(Modal));
        await fire(dialog.getByLabelText('Type DELETE to confirm'), 'changeText', 'DELETE');
        app.server.online = false;
        await tap('Delete account', 'button', dialog);
        expect(dialog.getByText(/needs a connection/)).toBeOnTheScreen();
    });
});
