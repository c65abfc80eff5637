import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Check, Minus, ShieldCheck, ShieldOff } from '../../components/icons';
import { Label } from '../../components/Label';
import { useServices } from '../../context/services';
import { useLook } from '../../context/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useMendAccess } from '../../hooks/useMendAccess';
import { requestAccess } from '../../store/effects/access';
import { shieldHealth } from './shieldHealth';

const MEND_LABELS = { shield: 'Turn on blocking', usage: 'Allow usage access', overlay: 'Allow display over apps' };

export function ShieldHealthCard({ unknownBrowsers }: { unknownBrowsers: string[] }) {
    const { tw, colors } = useLook();
    const { abilities } = useServices().blocker;
    const dispatch = useAppDispatch();
    const mendAccess = useMendAccess();
    const access = useAppSelector(state => state.status.access);
    if (!access) {
        return null;
    }
    const { ready, title, findings, mend } = shieldHealth(access, abilities, unknownBrowsers);

    return (
        <Card>
            <View style={tw`flex-row gap-3`}>
                <Glyph content={ready ? ShieldCheck : ShieldOff} tone={ready ? 'good' : 'caution'} />
                <View accessible style={tw`flex-1 gap-0.5`}>
                    <Label weight="strong">{title}</Label>
                    {findings.map(({ works, text }) => (
                        <View key={text} style={tw`flex-row gap-1.5`}>
                            <View style={tw`pt-0.5`}>
                                {works ? (
                                    <Check size={14} color={colors.good} />
                                ) : (
                                    <Minus size={14} color={colors.caution} />
                                )}
                            </View>
                            <Label size="small" tone="quiet" style={tw`flex-1`}>
                                {text}
                            </Label>
                        </View>
                    ))}
                </View>
            </View>
            {mend && (
                <Button
                    kind="secondary"
                    label={MEND_LABELS[mend]}
                    onPress={mend === 'shield' ? mendAccess : () => dispatch(requestAccess(mend))}
                />
            )}
        </Card>
    );
}
