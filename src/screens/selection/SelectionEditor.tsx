import { useEffect, useState } from 'react';
import { counted } from '../../../common/amounts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Hourglass } from '../../components/icons';
import { Problem } from '../../components/Problem';
import { SegmentBar } from '../../components/SegmentBar';
import { useServices } from '../../context/services';
import { useAppSelector } from '../../hooks/store';
import type { OpenSelection } from '../../store/effects/selection';
import { selectIsBlocking } from '../../store/selectors';
import { AppsTab } from './AppsTab';
import { CategoriesTab } from './CategoriesTab';
import { LeaveGuard } from './LeaveGuard';
import { ShieldHealthCard } from './ShieldHealthCard';
import { SystemPickerTab } from './SystemPickerTab';
import { useDraft } from './useDraft';
import { useSiteEntry } from './useSiteEntry';
import { WebsitesTab } from './WebsitesTab';

export function SelectionEditor({ opened, onSaved }: { opened: OpenSelection; onSaved(): void }) {
    const { systemPicker } = useServices().blocker.abilities;
    const blocking = useAppSelector(selectIsBlocking);
    const { draft, count, changed, problem, edit, save } = useDraft(opened);
    const entry = useSiteEntry(draft.sites, sites => edit({ sites }));
    const [tab, setTab] = useState('Apps');

    // Leaves only after the render in which the guard has let go.
    const [saves, setSaves] = useState(0);
    useEffect(() => {
        if (saves > 0) {
            onSaved();
        }
    }, [saves, onSaved]);

    async function saveAll() {
        const sites = entry.submit();
        if (!sites) {
            setTab('Websites');
        } else if (await save(sites)) {
            setSaves(saves + 1);
        }
    }

    const header = (
        <>
            <ShieldHealthCard unknownBrowsers={opened.unknownBrowsers} />
            {blocking && (
                <Banner
                    icon={Hourglass}
                    tone="accent"
                    title="A session is running"
                    text="Additions apply at once. Removals wait until it ends."
                />
            )}
            <SegmentBar
                tabs
                label="Kind"
                values={systemPicker ? ['Apps', 'Websites'] : ['Apps', 'Categories', 'Websites']}
                chosen={tab}
                onChoose={setTab}
            />
        </>
    );
    const shared = { header, draft, onEdit: edit };

    return (
        <>
            {tab === 'Apps' &&
                (systemPicker ? <SystemPickerTab {...shared} /> : <AppsTab {...shared} apps={opened.apps} />)}
            {tab === 'Categories' && <CategoriesTab {...shared} apps={opened.apps} />}
            {tab === 'Websites' && <WebsitesTab {...shared} entry={entry} />}
            <Footer>
                {problem !== undefined && <Problem text={problem} />}
                <Button label={count > 0 ? `Save ${counted(count, 'item')}` : 'Save'} onPress={saveAll} />
            </Footer>
            <LeaveGuard unsaved={changed || entry.text.trim() !== ''} />
        </>
    );
}
