import { Banner } from '../../components/Banner';
import { CircleAlert } from '../../components/icons';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { troubleOver, type Trouble } from '../../store/slices/status';

const WORDS: Record<Trouble, { title: string; text: string }> = {
    unreadable: {
        title: 'Your data couldn’t be read',
        text: 'Nothing was overwritten, and this session goes on.',
    },
    damaged: {
        title: 'Some saved data was damaged',
        text: 'It was set aside, not overwritten. Your days, streak and settings come back from your account.',
    },
    unsaved: {
        title: 'Changes aren’t being saved',
        text: 'This phone’s storage may be full. Free some space before you close the app.',
    },
    recordLost: {
        title: 'The session couldn’t be restored',
        text: 'Its record was damaged, so every restriction was lifted.',
    },
};

/** The other two last, and their banners go only when they do. */
const isPast = (trouble: Trouble) => trouble === 'damaged' || trouble === 'recordLost';

export function TroubleBanners() {
    const dispatch = useAppDispatch();
    return useAppSelector(state => state.status.troubles).map(trouble => (
        <Banner
            key={trouble}
            icon={CircleAlert}
            tone="danger"
            {...WORDS[trouble]}
            action={isPast(trouble) ? { label: 'Dismiss', onPress: () => dispatch(troubleOver(trouble)) } : undefined}
        />
    ));
}
