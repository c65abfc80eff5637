import { displayName } from '../../../app.json';
import type { PromptKind } from '../../phone/core';
import { desk } from '../desk';

const WISHES: Record<PromptKind, string> = {
    screenTime: 'use Screen Time',
    notificationPermission: 'send notifications',
    cameraPermission: 'use the camera',
};

export const SystemPrompt = ({ kind }: { kind: PromptKind }) => (
    <div className="layer scrim">
        <div role="alertdialog" aria-label="System prompt" className="card prompt">
            <b>
                Allow {displayName} to {WISHES[kind]}?
            </b>
            <div className="buttons">
                <button onClick={() => desk.phone.answerPrompt(false)}>Deny</button>
                <button onClick={() => desk.phone.answerPrompt(true)}>Allow</button>
            </div>
        </div>
    </div>
);
