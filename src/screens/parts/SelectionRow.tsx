import { useNavigation } from '@react-navigation/native';
import { Shield } from '../../components/icons';
import { Row } from '../../components/Row';
import { countsText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { selectCounts } from '../../store/selectors';

export function SelectionRow() {
    const navigation = useNavigation();
    const counts = useAppSelector(selectCounts);
    return (
        <Row
            glyph={Shield}
            title="What to block"
            detail={countsText(counts)}
            onPress={() => navigation.navigate('Selection')}
        />
    );
}
