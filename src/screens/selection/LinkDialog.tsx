import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/services';
import { hostOf, shownSite } from '../../domain/sites';

interface Props {
    link: string;
    onChoose(site: string): void;
    onClose(): void;
}

export function LinkDialog({ link, onChoose, onClose }: Props) {
    const { sections } = useServices().blocker.abilities;
    const wholeSite = { label: 'Block the whole site', onPress: () => onChoose(hostOf(link)) };
    const section = { label: 'Block only this section', kind: 'secondary' as const, onPress: () => onChoose(link) };

    return (
        <Dialog
            title={`Block all of ${shownSite(hostOf(link))}?`}
            text={
                sections
                    ? `Your link points to one section: ${shownSite(link)}`
                    : 'This phone blocks whole websites, not sections of them.'
            }
            actions={sections ? [wholeSite, section] : [wholeSite]}
            onClose={onClose}
        />
    );
}
