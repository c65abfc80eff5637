import { signOut } from '../../src/store/effects/account';
import { beginSession, endEarly, finishSet, resumeNow, takeBreak } from '../../src/store/effects/session';
import { selectAllFocusMin, selectSignedIn } from '../../src/store/selectors';
import { completionSeen } from '../../src/store/slices/session';
import { installApp } from './app';
import { createModel } from './model';
import { ANA, BEN } from './server';

/** With the app dead, iOS's monitor wakes up to this long after a deadline. */
const MONITOR_DELAY = 5000;

export const ACTIONS = {
    start: ({ mode, minutes }) => beginSession({ mode, plannedMin: minutes }),
    break: ({ minutes }) => takeBreak(minutes),
    resume: resumeNow,
    unlock: () => finishSet('squat'),
    end: endEarly,
};

/** Takes the app and the model through the same steps, and compares them after each. */
export async function travel({ platform, at, steps }, note) {
    const app = installApp({ platform, at });
    const { phone, server } = app;
    const model = createModel(note);
    const used = new Set();
    let account = ANA;
    // iOS applies nothing after access returns until the app has read the record.
    let callsAtGrant = 0;

    /** Gives the calls that went through, and whether the mishap struck. */
    async function endure(mishap, act) {
        let count = 0;
        let struck = false;
        const calls = await app.during(act, name => {
            if (count++ === mishap?.at || (mishap?.named && name.includes(mishap.named))) {
                struck = true;
                if (mishap.kind === 'failure') {
                    throw new Error(`${name} failed`);
                }
                phone.kill();
            }
        });
        return { calls, struck };
    }

    /** Does what a user would to get to Today. */
    async function open() {
        const halfOpen = () =>
            app.troubles().includes('unreadable') || !(app.atWelcome() || selectSignedIn(app.state()));
        if (!phone.isRunning() || (halfOpen() && !app.record())) {
            await app.launch();
        }
        await app.run(completionSeen());
        if (app.atWelcome()) {
            account = used.size > 0 && account === ANA ? BEN : ANA;
            await app.signIn(account);
        }
        if (!used.has(account)) {
            used.add(account);
            await app.choose([], ['youtube.com']);
        }
    }

    /** A mishap may stop an allowed action, but only as a whole. Nothing lets a forbidden one through. */
    async function attempt(move, step, effect) {
        await open();
        const { zone, access } = phone.state;
        const change = model.moves[move]({ ...step, account, now: phone.now(), zone, access });
        const { calls, struck } = await endure(step.mishap, () => app.run(effect));
        const written = calls.includes('blocker.applyShield');
        if (!change || !struck) {
            expect(written).toBe(Boolean(change));
        } else {
            note(`a ${step.mishap.kind} ${written ? 'after' : 'before'} the write of ${move}`);
        }
        if (written) {
            change();
        }
    }

    async function pass(span, mishap, move = () => app.pass(span / 60_000)) {
        const { left, lifted } = model.session() ?? {};
        model.pass(span);
        const { struck } = await endure(mishap, move);
        const justDue = [left, lifted].some(due => due > 0 && span >= due && span < due + MONITOR_DELAY);
        if (platform === 'ios' && justDue && (struck || !phone.isRunning())) {
            await pass(MONITOR_DELAY, mishap);
        }
    }

    const events = {
        pass: ({ span, mishap }) => pass(span, mishap),
        deadline: ({ off, mishap }) => pass((model.session()?.lifted || model.session()?.left || 1) + off, mishap),
        reboot: ({ span }) => pass(span, null, () => phone.reboot({ offFor: span })),
        kill: phone.kill,
        launch: ({ mishap }) => endure(mishap, app.launch),
        foreground: ({ mishap }) => endure(mishap, app.returnToApp),
        clock: ({ shift }) => app.during(() => phone.setClock(phone.now() + shift)),
        zone: ({ zone }) => app.travelTo(zone),
        revoke: ({ mishap }) => endure(mishap, phone.revokeAccess),
        async grant({ mishap }) {
            if (phone.state.access !== 'approved') {
                note(model.session() && 'access back in a session');
                callsAtGrant = app.calls.length;
                await endure(mishap, phone.grantAccess);
            }
        },
        switchAccount: step => attempt('end', step, signOut()),
    };

    function expectPhoneToMatch() {
        const session = model.session();
        const stored = phone.state.shield && JSON.parse(phone.state.shield.json);
        const left = stored?.abandonedAt === null ? stored.endsAt - phone.sessionNow() : 0;
        const running = left > 0 && {
            mode: stored.mode,
            left,
            breaks: stored.lifts.filter(lift => lift.kind === 'break').length,
            unlockMin: stored.grants.reduce((sum, grant) => sum + grant.grantedMin, 0),
        };
        const told =
            platform === 'android' || app.calls.slice(callsAtGrant).some(name => /(read|apply)Shield/.test(name));
        const blocking = session !== null && session.mode !== 'chill' && phone.state.access === 'approved' && told;

        expect({ running, shielded: app.siteShielded(), ...phone.restrictions() }).toEqual({
            running: session !== null && {
                mode: session.mode,
                left: session.left,
                breaks: session.breaks,
                unlockMin: session.unlockMin,
            },
            shielded: blocking && session.lifted === 0,
            clockLocked: blocking && platform === 'ios',
            removalDenied: blocking && platform === 'ios' && session.mode === 'lockin',
        });
    }

    async function expectEveryMinuteOnce() {
        const counted = {};
        for (let visit = 0; visit < used.size; visit++) {
            await (visit > 0 && app.run(signOut()));
            await open();
            const days = Object.values(server.user(account).days);
            expect(selectAllFocusMin(app.state())).toBe(days.reduce((sum, day) => sum + day.focusMin, 0));
            for (const { date, focusMin, sessionCount, unlockMinUsed } of days) {
                counted[`${account} ${date}`] = { focusMin, sessionCount, unlockMinUsed };
            }
        }
        expect(counted).toEqual(model.days);
    }

    phone.grantAccess();
    await open();
    for (const step of [...steps, { kind: 'kill' }, { kind: 'pass', span: 241 * 60_000 }]) {
        await (step.kind in ACTIONS ? attempt(step.kind, step, ACTIONS[step.kind](step)) : events[step.kind](step));
        expectPhoneToMatch();
    }
    await expectEveryMinuteOnce();
}
