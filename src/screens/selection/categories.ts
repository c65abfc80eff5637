import { Gamepad, Headphones, Newspaper, Picture, Tv, Users } from '../../components/icons';

export const CATEGORIES = {
    social: { name: 'Social', icon: Users },
    video: { name: 'Video', icon: Tv },
    games: { name: 'Games', icon: Gamepad },
    news: { name: 'News', icon: Newspaper },
    audio: { name: 'Music and audio', icon: Headphones },
    photos: { name: 'Photos', icon: Picture },
};
