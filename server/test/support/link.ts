import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { listenOnLoopback } from '../../../dev/backend/loopback';

/** A TCP relay that a test can cut, stall and mend. */
async function startLink(address, target) {
    const sockets = new Set();
    let state = 'up';

    function relay(from, to) {
        sockets.add(from);
        from.on('data', chunk => to.write(chunk))
            .on('error', () => to.destroy())
            .on('close', () => {
                sockets.delete(from);
                to.end();
            });
        if (state === 'stalled') {
            from.pause();
        }
    }
    const server = createServer({ noDelay: true }, near => {
        if (state === 'cut') {
            near.destroy();
            return;
        }
        const far = connect({ ...target, noDelay: true });
        relay(near, far);
        relay(far, near);
    });
    const become = (next, action) => () => {
        state = next;
        sockets.forEach(socket => socket[action]());
    };

    const url = new URL(address);
    [url.hostname, url.port] = (await listenOnLoopback(server.unref())).split(':');
    url.searchParams.delete('host');
    return {
        url: url.href,
        cut: become('cut', 'destroy'),
        stall: become('stalled', 'pause'),
        mend: become('up', 'resume'),
    };
}

export function linkToDatabase(url) {
    const { host, port } = new Client(url);
    return startLink(url, host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
}

export const linkTo = url => startLink(url, { host: '127.0.0.1', port: new URL(url).port });
