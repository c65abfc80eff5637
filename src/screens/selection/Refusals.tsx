import { useState } from 'react';
import { counted } from '../../../common/amounts';
import { Button } from '../../components/Button';
import { CircleAlert } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RefusedSite } from '../../domain/sites';

const AT_FIRST = 3;
const PER_PRESS = 25;

export function Refusals({ refused }: { refused: RefusedSite[] }) {
    const [shown, setShown] = useState(AT_FIRST);
    const title = refused.length > 0 ? `${counted(refused.length, 'entry', 'entries')} not added` : undefined;
    useAnnouncement(title);

    return (
        title !== undefined && (
            <Section title={title}>
                <Rows>
                    {refused.slice(0, shown).map(({ entry, cause }, index) => (
                        <Row key={index} glyph={CircleAlert} tone="caution" title={entry} detail={cause} />
                    ))}
                    {refused.length > shown && (
                        <Button kind="plain" label="Show more" onPress={() => setShown(shown + PER_PRESS)} />
                    )}
                </Rows>
            </Section>
        )
    );
}
