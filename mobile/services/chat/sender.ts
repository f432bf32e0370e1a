import type { Message, SendMessage } from '@textile/contract';
import type { Transport } from '../socket/transport';
import type { OutboxStore, Unsent } from './types';

/** True when trying again cannot help until something changes, so only the member may retry. */
export const isRefused = ({ failure }: Unsent): boolean =>
  failure === 'read_only' || failure === 'not_found' || failure === 'invalid';

interface SenderOptions {
  transport: Transport;
  outbox: OutboxStore;
  retryAfter: number;
  onSent(message: Message): void;
  onRefused(): void;
}

export interface Sender {
  /** Starts on whatever waits. The returned function stops for good. */
  start(): () => void;
  /** False if the line is down: then nothing is queued. */
  send(message: SendMessage): boolean;
  retry(clientId: string): boolean;
  remove(matches: (unsent: Unsent) => boolean): void;
}

/** Sends the outbox one message at a time for each conversation, so that a retry cannot be overtaken. */
export function createSender({ transport, outbox, retryAfter, onSent, onRefused }: SenderOptions): Sender {
  const busy = new Set<string>();
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const waiting = (): Unsent[] => outbox.getState().unsent.filter((one) => !isRefused(one));

  function mark(matches: (unsent: Unsent) => boolean, failure: Unsent['failure']): void {
    const { unsent } = outbox.getState();
    const changes = (one: Unsent): boolean => matches(one) && one.failure !== failure;
    if (unsent.some(changes))
      outbox.setState({ unsent: unsent.map((one) => (changes(one) ? { ...one, failure } : one)) });
  }

  function remove(matches: (unsent: Unsent) => boolean): void {
    const { unsent } = outbox.getState();
    if (unsent.some(matches)) outbox.setState({ unsent: unsent.filter((one) => !matches(one)) });
  }

  /** Resolves to whether the conversation's next message may follow. */
  async function attempt(unsent: Unsent): Promise<boolean> {
    const { conversationId, body, clientId } = unsent;
    const answer = await transport.request('message:send', { conversationId, body, clientId }).catch(() => undefined);
    if (!isRunning) return false;
    if (answer?.ok) {
      onSent(answer.message);
      return true;
    }

    const failure = answer?.code ?? 'offline';
    if (isRefused({ ...unsent, failure })) {
      mark((one) => one.clientId === clientId, failure);
      onRefused();
      return true;
    }
    mark((one) => one.conversationId === conversationId && !isRefused(one), failure);
    clearTimeout(timer);
    timer = setTimeout(flush, retryAfter);
    // A line that swallows events is as good as down. A new handshake also tells whether the session has ended.
    if ((failure === 'offline' || failure === 'unauthenticated') && transport.isConnected()) {
      transport.close();
      transport.open();
    }
    return false;
  }

  async function drain(conversationId: string): Promise<void> {
    const next = (): Unsent | undefined => waiting().find((one) => one.conversationId === conversationId);
    busy.add(conversationId);
    let unsent = next();
    while (unsent && (await attempt(unsent))) unsent = next();
    busy.delete(conversationId);
  }

  function flush(): void {
    if (!isRunning) return;
    const isConnected = transport.isConnected();
    mark((one) => !isRefused(one), isConnected ? undefined : 'offline');
    for (const { conversationId } of waiting())
      if (isConnected && !busy.has(conversationId)) void drain(conversationId);
  }

  function whenConnected(change: () => void): boolean {
    if (!transport.isConnected()) return false;
    change();
    flush();
    return true;
  }

  return {
    start() {
      isRunning = true;
      const stopListening = transport.on('connect', flush);
      flush();
      return () => {
        isRunning = false;
        clearTimeout(timer);
        stopListening();
      };
    },
    send: (message) =>
      whenConnected(() =>
        outbox.setState(({ unsent }) => ({ unsent: [...unsent, { ...message, writtenAt: new Date().toISOString() }] })),
      ),
    retry: (clientId) => whenConnected(() => mark((one) => one.clientId === clientId, undefined)),
    remove,
  };
}
