import { Coffee, Dumbbell, Lock, Target } from '../../components/icons';

export const MODE_ICONS = { chill: Coffee, focus: Target, lockin: Lock, sweat: Dumbbell };
