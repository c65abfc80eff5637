import { Overlay, type OverlayProps } from './Overlay';

interface Props extends Omit<OverlayProps, 'sheet'> {
    closeLabel?: string;
}

/** A question, with a way out below its actions. */
export function Dialog({ actions, closeLabel = 'Cancel', ...overlay }: Props) {
    return (
        <Overlay
            {...overlay}
            actions={[...actions, { label: closeLabel, kind: 'secondary', onPress: overlay.onClose }]}
        />
    );
}
