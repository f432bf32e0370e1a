import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { act, closeApp, openApp, press, rebuildScreens, screen, server, setConnected, type, waitFor } from './support';

// The app subscribes once, when its first route loads.
const appStateListeners = new Set<(state: string) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
const setAppState = (state: string) => act(() => appStateListeners.forEach((listener) => listener(state)));

const sockets = [];
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

async function pair() {
  const [mei, ivan] = [await server.member('Mei Lin'), await server.member('Иван Петров')];
  const { conversationId } = await server.connect(ivan, mei);
  const socket = io(process.env.STAND_IN_URL, {
    auth: { token: ivan.token },
    transports: ['websocket'],
    forceNew: true,
  });
  sockets.push(socket);
  return {
    mei,
    conversationId,
    thread: `/conversation/${conversationId}`,
    ivanSays: (body: string) => socket.emitWithAck('message:send', { conversationId, body, clientId: body }),
    unread: async () => (await server.send(mei, 'GET', '/conversations/unread')).total,
  };
}

test('a thread sends and receives, and marks nothing read while the app is in the background', async () => {
  const { mei, thread, ivanSays, unread } = await pair();
  await ivanSays('Hello');
  await openApp(mei, thread);
  await screen.findByText('New messages');
  await waitFor(async () => expect(await unread()).toBe(0));

  await type('Write a message', 'Olá');
  await press('Send');
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');

  setAppState('background');
  await ivanSays('Are you there?');
  await screen.findByText('Are you there?');
  await screen.findByLabelText('Messages, 1 new', { includeHiddenElements: true });
  expect(await unread()).toBe(1);
  setAppState('active');
  await waitFor(async () => expect(await unread()).toBe(0));
});

test('after a restart with no network the thread opens on its newest messages, with the typed text', async () => {
  const { mei, conversationId, thread, ivanSays } = await pair();
  await openApp(mei, thread);
  await type('Write a message', 'Half written');
  await Promise.all(Array.from({ length: 80 }, (_, index) => ivanSays(`Lot ${index + 1}`)));
  await waitFor(async () => {
    const { queries } = JSON.parse(await AsyncStorage.getItem(`account:${mei.id}:queries`)).clientState;
    const stored = queries.find(({ queryKey }) => `${queryKey}` === `thread,${conversationId}`).state.data.pages.flat();
    expect([stored.length, stored.at(-1).body]).toEqual([50, 'Lot 80']);
  });

  await closeApp();
  setConnected(false);
  await openApp(mei, thread);
  expect(await screen.findByText('Lot 79')).toBeOnTheScreen();
  await press('Send');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Half written');
});

test('chat stays live when Android rebuilds the screens of a running app', async () => {
  const { mei, ivanSays } = await pair();
  await ivanSays('Hello');
  await openApp(mei, '/messages');
  await screen.findByLabelText(/^Иван Петров,/);

  rebuildScreens('/messages');
  await ivanSays('Still there?');
  await press(/^Иван Петров,.*Still there/);
  await screen.findByText('New messages');
  await type('Write a message', 'Olá');
  await press('Send');
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  await ivanSays('Good');
  expect(await screen.findByText('Good')).toBeOnTheScreen();
});
