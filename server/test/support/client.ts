import assert from 'node:assert/strict';
import { type AnswerOf, type Endpoint, type InputOf, refusalSchema, type ServerEvents } from '@textile/contract';
import type { Socket } from 'socket.io-client';
import { openSocket, requestOf } from './wire';

type Input<E extends Endpoint> = keyof InputOf<E> extends never ? [] : [input: InputOf<E>];

/** Calls a server as an outside program would, and holds every answer to the contract. */
export class Client {
  private sockets: Socket[] = [];

  constructor(
    public url: string,
    public token?: string,
  ) {}

  /** Any request at all, for input that the contract's types would not allow. */
  async send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  async attempt<E extends Endpoint>(endpoint: E, ...[input]: Input<E>) {
    const { path, body } = requestOf(endpoint, input);
    const answer = await this.send(endpoint.method, path, body);
    // Parsing drops unknown fields, so this also catches an answer that says too much.
    const schema = answer.status < 400 ? endpoint.response : refusalSchema;
    assert.deepEqual(answer.body, schema?.parse(answer.body));
    return answer;
  }

  /** The answer of a call that must succeed. */
  async call<E extends Endpoint>(endpoint: E, ...input: Input<E>): Promise<AnswerOf<E>> {
    const { status, body } = await this.attempt(endpoint, ...input);
    assert.ok(status < 300, `${endpoint.method} ${endpoint.path} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** Every item of a list, page by page. */
  async all(endpoint: Endpoint, input: { params?: object; query?: object } = {}) {
    const items = [];
    let cursor: string | undefined;
    do {
      const page = await (this.call as Function)(endpoint, { ...input, query: { ...input.query, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  upload(content: Uint8Array, filename = 'image.jpg') {
    const form = new FormData();
    form.set('file', new Blob([content]), filename);
    return this.send('POST', '/media', form);
  }

  /** A connected socket. `heard(name)` gives the payloads of that event so far. */
  async openSocket() {
    const events = [];
    const socket = await openSocket(this.url, this.token, (opening) => {
      this.sockets.push(opening);
      opening.onAny((name, payload) => events.push({ name, payload }));
    });
    return Object.assign(socket, {
      heard: (name: keyof ServerEvents) => events.filter((event) => event.name === name).map((event) => event.payload),
    });
  }

  closeSockets() {
    for (const socket of this.sockets.splice(0)) socket.close();
  }
}
