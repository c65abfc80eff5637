import { PRODUCT } from './product';

export interface LegalPage {
    title: string;
    /** Paragraphs by their headings. They go into a page as HTML. */
    sections: Record<string, string>;
}

const terms: LegalPage = {
    title: 'Terms',
    sections: {
        'Using the app': `${PRODUCT} helps you limit your own use of your own phone. By signing in you agree to these terms. Don’t use it to restrict or watch someone else, or to disturb the service.`,
        'Your account':
            'You sign in with a code sent to your e-mail address, so keep that mailbox safe. You can sign out or delete your account in Settings, except during Lock-in.',
        'Blocking is your choice':
            'A session blocks what you chose, for as long as you chose. Lock-in can’t be ended early, by you or by us. Don’t block anything that you may need for your safety, your health or your work.',
        'No guarantee':
            'Blocking depends on your phone’s system and on permissions that you can take away. The app comes as it is, and we can’t promise that it blocks everything or is always available.',
        Exercise:
            'Sweat is not medical or training advice. Exercise only if it is safe for you, with room around you, and stop if anything hurts.',
        'Weekly summaries': 'An AI model writes part of each summary, and it can be wrong.',
        'Your rights': 'Nothing here limits the rights that the law gives you as a consumer.',
        'Changes and questions':
            'Changes to these terms come with an update of the app. To ask about them, use Support in Settings.',
    },
};

const privacy: LegalPage = {
    title: 'Privacy',
    sections: {
        'In short': `${PRODUCT} has no ads and no tracking, and sells no data. What you block never leaves your phone.`,
        'What stays on your phone':
            'The apps, categories and websites that you choose, your tasks, and your single sessions and exercise sets. We never receive them. What you block is left out of your phone’s backups too.',
        'What blocking reads':
            'On iPhone the system does the blocking, and the app can’t see what you use. On Android, during a blocking session, the app reads which apps are on screen and the address in your browser, to compare them with your list. It doesn’t store, log or send them.',
        'The camera':
            'In Sweat the camera counts your reps on the phone. No picture is stored or sent, and the camera stops when you leave its screen.',
        'What our server stores':
            'Your e-mail address, display name and settings: theme, notifications, goal, reminder time, time zone and whether screen-time access is on. Your daily totals: minutes, the goal, and how many sessions and tasks you finished. Your streak, milestones and weekly summaries. To slow down abuse, it briefly counts sign-in tries by a scrambled form of your e-mail and network address.',
        'Who else handles it':
            'A mail server delivers your sign-in code. An AI service gets one week of daily totals to write your summary, without your name, address or any identifier.',
        'Deleting your data':
            'Delete account, in Settings, erases everything about you from the server and from this phone. Until then we keep it, so that a new phone gets your history back.',
        Questions: 'To ask about your data or for a copy of it, use Support in Settings.',
    },
};

export const LEGAL_PAGES = { terms, privacy };
