import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, validatorCompiler } from 'fastify-type-provider-zod';
import { MINUTE } from '../adapters/clock';
import type { Context } from '../context';
import { notFound, Refusal } from '../refusal';
import { toRefusal } from '../toRefusal';
import { createRouter } from './router';
import { serveWebBuild } from './webBuild';

const MAX_BODY_BYTES = 256 * 1024;
const SLOWEST_UPLOAD = 5 * MINUTE;

async function serveApi(api: FastifyInstance, ctx: Context): Promise<void> {
  const router = createRouter(api, ctx);
  for (const feature of ctx.features) feature.routes(router, ctx);
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  api.setNotFoundHandler(notFound);
}

export async function createApp(ctx: Context, webFolder: string | undefined): Promise<FastifyInstance> {
  function refuse(error: unknown, _request: unknown, reply: FastifyReply): void {
    const { status, body } = toRefusal(error, ctx.log);
    void reply.code(status).send(body);
  }

  const { TRUST_PROXY } = ctx.config;
  // Fastify's own request log stays off: addresses hold what members search for, and signed links.
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    frameworkErrors: refuse,
    return503OnClosing: false,
  });
  app.setErrorHandler(refuse);
  app.setValidatorCompiler(validatorCompiler);
  // The tests check every answer against its schema, so a running server need not.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  // Many clients name a content type on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_, body, done) =>
    done(body === '' ? null : new Refusal('invalid', { message: 'Send JSON, as application/json' })),
  );

  // Sessions are bearer tokens and never cookies, so another origin gains nothing by calling.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await app.register(multipart);
  await app.register(staticFiles, { root: ctx.mediaFiles.folder, serve: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Textile Network API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  await app.register((api) => serveApi(api, ctx), { prefix: '/api' });

  if (webFolder) await serveWebBuild(app, webFolder);
  else app.setNotFoundHandler(notFound);
  return app;
}
