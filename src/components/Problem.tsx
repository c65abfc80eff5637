import { Label } from './Label';
import { useAnnouncement } from './useAnnouncement';

export function Problem({ text }: { text: string }) {
    useAnnouncement(text);
    return (
        <Label role="alert" size="small" tone="danger">
            {text}
        </Label>
    );
}
