import type { ApiFailure } from '../../services/Api';

export type Failure = ApiFailure | 'unsaved';

const SERVER_TROUBLE = 'The server couldn’t do that just now. Try again in a moment.';

const FAILURE_TEXTS: Partial<Record<Failure, string>> = {
    offline: 'This needs a connection. Check yours and try again.',
    timeout: 'The server took too long to answer. Try again.',
    wrong_code: 'That code is wrong or has expired.',
    rate_limited: 'Too many tries. Wait a few minutes, then try again.',
    mail_unavailable: 'The code couldn’t be sent. Check the address, or try again in a moment.',
    daily_limit: 'One summary can be written a day. Try again tomorrow.',
    not_enough_data: 'Not enough data yet.',
    unauthorized: 'You were signed out. Sign in to try again.',
    unsaved: 'This phone’s storage is full. Free some space, then try again.',
};

export const failureText = (failure: Failure) => FAILURE_TEXTS[failure] ?? SERVER_TROUBLE;
