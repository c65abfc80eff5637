import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const portOf = (server: Server) => (server.address() as AddressInfo).port;

/** Takes a free port and gives `host:port`. */
export async function listenOnLoopback(server: Server) {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `127.0.0.1:${portOf(server)}`;
}
