import { type Access, type AnswerOf, type Endpoint, type ParsedInputOf, refusalSchema } from '@textile/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, type Caller, staffRolesOf } from '../accounts';
import type { Limit } from '../adapters/limits';
import type { Context } from '../context';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

// Room for a whole trade fair behind one address.
const AUTH_CALLS: Limit = { name: 'auth', points: 600, seconds: 60 };
const MEMBER_CALLS: Limit = { name: 'calls', points: 600, seconds: 30 };

// The policies that guard pages are on the web build.
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

type Call<E extends Endpoint> = ParsedInputOf<E> & {
  caller: E extends { access: 'open' } ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Router {
  /** Serves an endpoint of the contract. The handler runs once access and input have been checked. */
  route<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<AnswerOf<E> | FastifyReply>): void;
}

async function admit(ctx: Context, request: FastifyRequest, access: Exclude<Access, 'open'>): Promise<Caller> {
  const caller = await authenticate(ctx, /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
  await ctx.limits.spend(MEMBER_CALLS, caller.userId);
  if (access === 'member' && !caller.onboarded)
    throw new Refusal('forbidden', { message: 'Finish your profile first' });
  if ((access === 'editor' || access === 'moderator') && !staffRolesOf(ctx.config, caller.email).includes(access)) {
    throw new Refusal('forbidden');
  }
  return caller;
}

export function createRouter(app: FastifyInstance, ctx: Context): Router {
  app.decorateRequest('caller', null);
  return {
    route(endpoint, handler) {
      const { method, path, summary, params, query, body, response, access = 'member' } = endpoint;
      const status = endpoint.status ?? (response ? 200 : 204);
      app.route({
        method,
        url: path,
        schema: {
          summary,
          description: `Access: ${access}`,
          security: access === 'open' ? [] : [{ session: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          response: { [status]: response ?? z.null().describe('No content'), default: refusalSchema },
        },
        async onRequest(request) {
          if (access !== 'open') request.caller = await admit(ctx, request, access);
          else if (method !== 'GET') await ctx.limits.spend(AUTH_CALLS, request.ip);
        },
        handler(request, reply) {
          const call = {
            params: request.params,
            query: request.query,
            body: request.body,
            caller: request.caller,
            request,
            reply,
          };
          reply.code(status).headers(API_HEADERS);
          return handler(call as unknown as Parameters<typeof handler>[0]);
        },
      });
    },
  };
}
