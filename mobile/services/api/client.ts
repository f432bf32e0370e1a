import { onlineManager } from '@tanstack/react-query';
import { type AnswerOf, type Endpoint, type InputOf, pathOf, refusalSchema } from '@textile/contract';
import { type AxiosRequestConfig, create } from 'axios';
import { API_URL } from '@/constants/server';
import { expireSession, useSession } from '@/stores/session';
import { CallFailure } from './failure';

const http = create({ timeout: 15_000, validateStatus: null });

type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'headers' | 'data'>;
export type CallArguments<E extends Endpoint> = keyof InputOf<E> extends never
  ? [input?: undefined, options?: CallOptions]
  : [input: InputOf<E>, options?: CallOptions];

const currentToken = (): string | undefined => useSession.getState().session?.token;

/** Makes one call of the contract. It throws nothing but `CallFailure`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
): Promise<AnswerOf<E>> {
  if (!onlineManager.isOnline()) throw new CallFailure('offline');

  const { params, query, body } = (input ?? {}) as Partial<Record<'params' | 'query' | 'body', unknown>>;
  const token = endpoint.access === 'open' ? undefined : currentToken();
  const { status, data } = await http
    .request<unknown>({
      method: endpoint.method,
      url: API_URL + pathOf(endpoint, params),
      params: query,
      data: body,
      ...options,
      headers: { ...options?.headers, Authorization: token && `Bearer ${token}` },
    })
    .catch(() => {
      throw new CallFailure('offline');
    });

  // An answer that outlived its session must not reach whoever is signed in now.
  if (token && token !== currentToken()) throw new CallFailure('unauthenticated');
  // A Wi-Fi sign-in page answers 200 too, in HTML.
  if (status < 300 && (typeof data === 'object' || !data)) return data as AnswerOf<E>;

  const refusal = refusalSchema.safeParse(data).data;
  if (!refusal) throw new CallFailure(status === 413 ? 'too_large' : 'offline');
  if (refusal.code === 'unauthenticated') await expireSession();
  throw new CallFailure(refusal.code, refusal);
}
