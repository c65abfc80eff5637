import { Image } from 'react-native';
import icon from '../assets/icon.png';
import { useLook } from '../context/theme';

export function Mark() {
    const { tw } = useLook();
    return <Image aria-hidden accessibilityIgnoresInvertColors source={icon} style={tw`size-16 rounded-card`} />;
}
