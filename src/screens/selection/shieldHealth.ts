import type { Access, AccessKind, BlockerAbilities } from '../../services/Blocker';

interface Health {
    ready: boolean;
    title: string;
    findings: { works: boolean; text: string }[];
    /** The access whose absence matters most. */
    mend: AccessKind | undefined;
}

export function shieldHealth(access: Access, abilities: BlockerAbilities, unknownBrowsers: string[]): Health {
    const ready = access.status === 'approved';
    const findings = [{ works: ready, text: `Apps and websites ${ready ? 'can' : 'can’t'} be blocked.` }];
    const granted: [AccessKind, boolean][] = [['shield', ready]];

    if (abilities.accessibilityService) {
        const backedUp = access.usageAccess && access.overlay;
        granted.push(['usage', access.usageAccess], ['overlay', access.overlay]);
        findings.push({
            works: backedUp,
            text: `${backedUp ? 'A backup keeps' : 'No backup yet to keep'} apps blocked if accessibility is switched off.`,
        });
    }
    if (unknownBrowsers.length > 0) {
        findings.push({
            works: false,
            text: `Websites may get through in ${unknownBrowsers.join(', ')}. Lock-in blocks a browser whose address it can’t read.`,
        });
    }

    const trouble = access.stalled ? 'Blocking has stopped' : 'Blocking is off';
    return { ready, title: ready ? 'Ready to block' : trouble, findings, mend: granted.find(([, has]) => !has)?.[0] };
}
