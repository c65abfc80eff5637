import { Switch } from 'react-native';
import { useLook } from '../context/theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'glyph'> {
    on: boolean;
    onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: Props) {
    const { colors } = useLook();
    // react-native-web reads the thumb's colour when on from a prop of its own.
    const thumb = { thumbColor: colors.thumb, activeThumbColor: colors.thumb };
    return (
        <Row {...row}>
            <Switch
                // A phone's switch ignores `aria-label`.
                accessibilityLabel={row.title}
                value={on}
                onValueChange={onChange}
                trackColor={{ false: colors.quiet, true: colors.accent }}
                ios_backgroundColor={colors.quiet}
                {...thumb}
            />
        </Row>
    );
}
