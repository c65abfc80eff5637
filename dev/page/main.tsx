import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import { coloursOf } from './colours';
import { desk } from './desk';
import { Panel } from './panel/Panel';
import { Handset } from './screens/Handset';

function Page() {
    useSyncExternalStore(desk.watch, desk.revision);
    return (
        <main style={coloursOf(desk.phone.state.systemTheme)}>
            <Handset />
            <Panel />
        </main>
    );
}

createRoot(document.getElementById('root')!).render(<Page />);
