import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

// The export puts a hash of its content in the name of each of these.
const HASHED = /^\/(_expo|assets)\//;

export async function serveWebBuild(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: {
        // A server on a mill's own network may well speak plain HTTP.
        directives: {
          upgradeInsecureRequests: null,
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
        },
      },
    });
    web.addHook('onSend', async (request, reply) => {
      const keep = HASHED.test(request.url) && reply.statusCode < 400;
      reply.header('cache-control', keep ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await web.register(staticFiles, { root: folder, preCompressed: true, decorateReply: false });
    // Any other address is one of the app's own screens, such as a shared link.
    web.setNotFoundHandler((request, reply) =>
      request.method === 'GET' && !HASHED.test(request.url) ? reply.sendFile('index.html', folder) : notFound(),
    );
  });
}
