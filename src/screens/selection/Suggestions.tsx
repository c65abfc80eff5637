import { View } from 'react-native';
import { Check, Plus } from '../../components/icons';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { POPULAR_SITES } from '../../constants/popularSites';
import { useLook } from '../../context/theme';
import { isCovered } from '../../domain/sites';

interface Props {
    chosen: ReadonlySet<string>;
    onAdd(sites: string[]): void;
    onRemove(sites: string[]): void;
}

export function Suggestions({ chosen, onAdd, onRemove }: Props) {
    const { tw } = useLook();
    return POPULAR_SITES.map(({ kind, services }) => (
        <Section key={kind} title={kind}>
            <View style={tw`flex-row flex-wrap gap-2`}>
                {services.map(({ name, hosts }) => {
                    const on = hosts.every(host => isCovered(chosen, host));
                    return (
                        <Pill
                            key={name}
                            role="checkbox"
                            label={name}
                            icon={on ? Check : Plus}
                            on={on}
                            onPress={() => (on ? onRemove(hosts) : onAdd(hosts))}
                        />
                    );
                })}
            </View>
        </Section>
    ));
}
