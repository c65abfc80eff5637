import { useState } from 'react';
import { uploadSampleHistory } from '../../sampleHistory';
import { desk } from '../desk';

export function SampleHistory() {
    const [outcome, setOutcome] = useState('');

    // The upload takes the app's place, so that the two never refresh the same tokens.
    async function load() {
        setOutcome('Uploading…');
        const uploaded = await uploadSampleHistory(desk.phone.launch());
        desk.phone.kill();
        desk.openHushwall();
        setOutcome(uploaded ? 'Three weeks of sample history are loaded.' : 'The upload failed. Sign in first.');
    }

    return (
        <>
            <button onClick={load}>Load sample history</button>
            {outcome && <p role="status">{outcome}</p>}
        </>
    );
}
