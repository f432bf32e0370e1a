import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoRoot } from 'expo-router';
import { fireEvent, getMockContext, render, renderRouter, screen } from 'expo-router/testing-library';
import { createElement } from 'react';
import { expireSession, useSession } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import { setConnected } from './fakes/netInfo';
import { keychain } from './fakes/secureStore';

export { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
export { keychain, setConnected };
export const PASSWORD = 'warp and weft';

const ROUTES = path.join(__dirname, '../../app');

let child: ChildProcess;
let asked = 0;
const waiting = new Map();

const remote =
  (command: string) =>
  (...given): Promise<any> =>
    new Promise((resolve, reject) => {
      waiting.set(++asked, { resolve, reject });
      child.send({ id: asked, command, given });
    });

/** The stand-in server, one for each test file. editor@mill.example and moderator@mill.example are staff. */
export const server = {
  member: remote('member'),
  codeFor: remote('codeFor'),
  advanceClock: remote('advanceClock'),
  inject: remote('inject'),
  heal: remote('heal'),
  calls: remote('calls'),
  /** Makes a call as that member, and gives its body. */
  async send(member, method: string, route: string, body?: unknown) {
    const answer = await remote('send')(member.token, method, route, body);
    if (answer.status >= 400) throw new Error(`${method} ${route} answered ${JSON.stringify(answer)}`);
    return answer.body;
  },
  async connect(requester, addressee) {
    const { id } = await server.send(requester, 'POST', '/connections', { addresseeId: addressee.id });
    return server.send(addressee, 'POST', `/connections/${id}/accept`);
  },
};

beforeAll(async () => {
  const env = { EDITORS: 'editor@mill.example', MODERATORS: 'moderator@mill.example' };
  child = fork(path.join(__dirname, '../../../server/test/support/standInProcess.ts'), [JSON.stringify(env)], {
    execArgv: ['--import', 'tsx'],
  });
  const [{ url }] = await once(child, 'message');
  process.env.STAND_IN_URL = url;
  child.on('message', ({ id, result, error }) =>
    error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(result),
  );
});

afterAll(() => child.disconnect());

afterEach(async () => {
  await closeApp();
  setConnected(true);
  keychain.clear();
  await AsyncStorage.clear();
  await server.heal();
});

/** Like killing the app: memory goes, and what is stored stays. */
export async function closeApp() {
  const stored = new Map(keychain);
  try {
    screen.unmount();
  } catch {
    // Nothing is on screen.
  }
  await expireSession();
  useSession.setState(useSession.getInitialState(), true);
  useToastStore.setState({}, true);
  for (const [key, value] of stored) keychain.set(key, value);
}

/** Starts the app's real routes, signed in as the member if one is given. */
export async function openApp(member?, initialUrl = '/') {
  if (member)
    keychain.set('session', JSON.stringify({ ...(await server.send(member, 'GET', '/account')), token: member.token }));
  renderRouter(ROUTES, { initialUrl });
  jest.useRealTimers();
}

/** Like Android recreating the activity: every screen mounts anew, and memory stays. */
export function rebuildScreens(location: string) {
  screen.unmount();
  render(createElement(ExpoRoot, { context: getMockContext(ROUTES), location }));
}

export async function press(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
