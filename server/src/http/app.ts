import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { Refused } from './refused';

const MAX_BODY_BYTES = 8192;

function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const { statusCode = 500, code, message } = error;
    if (error instanceof Refused) {
        reply.code(statusCode).send({ code, message });
    } else if (statusCode < 500) {
        reply.code(statusCode).send({ code: 'invalid_request', message });
    } else {
        request.log.error({ err: error }, 'A request failed');
        refuse(new Refused('unavailable'), request, reply);
    }
}

/** An app without routes, whose every error is a Refusal and whose log holds nothing that a caller sent. */
export function createHttpApp(config: Pick<Config, 'LOG_LEVEL' | 'TRUSTED_PROXIES'>) {
    const app = Fastify({
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: 15_000,
        trustProxy: config.TRUSTED_PROXIES,
        return503OnClosing: false,
        frameworkErrors: refuse,
        logger: {
            level: config.LOG_LEVEL,
            serializers: {
                req: request => ({ method: request.method, url: request.routeOptions.url }),
                // A database error's other fields quote the row.
                err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
            },
        },
    });
    app.setErrorHandler(refuse);
    app.setNotFoundHandler((request, reply) => refuse(new Refused('not_found'), request, reply));
    app.addHook('onSend', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
        if (!app.server.listening) {
            // A kept-alive connection would hold up the shutdown.
            reply.header('connection', 'close');
        }
    });
    return app;
}
