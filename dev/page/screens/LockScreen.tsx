import { localMoment } from '../../../src/domain/calendar';
import { timerText } from '../../../src/domain/wording';
import { zoneNamed } from '../../phone/zones';
import { desk } from '../desk';
import { Mark } from './Mark';

const { phone } = desk;

const Notice = ({ title, body, timer }: { title: string; body: string; timer?: string }) => (
    <button className="card notice" onClick={desk.openHushwall}>
        <Mark />
        <span className="grow">
            <b>{title}</b> <small>{body}</small>
        </span>{' '}
        {timer && <time>{timer}</time>}
    </button>
);

export function LockScreen({ time }: { time: string }) {
    const card = phone.lockScreenCard();
    return (
        <section aria-label="Lock screen" className="layer lock">
            <header>
                <p>{localMoment(phone.now(), zoneNamed(phone.state.zone)).format('dddd, MMMM D')}</p>
                <time>{time}</time>
            </header>
            {card && (
                <article aria-label="Live activity">
                    <Notice title={card.title} body={card.state} timer={timerText(card.timeLeft)} />
                </article>
            )}
            {phone.shownNotifications().map(({ id, title, body }) => (
                <article key={id} aria-label="Notification">
                    <Notice title={title} body={body} />
                </article>
            ))}
            <div className="grow" />
            <button className="primary" onClick={phone.background}>
                Unlock
            </button>
        </section>
    );
}
