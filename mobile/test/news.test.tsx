import AsyncStorage from '@react-native-async-storage/async-storage';
import { wipeSession } from '@/stores/session';
import { act, closeApp, fireEvent, openApp, press, screen, server, setConnected, waitFor } from './support';

const SOURCE = 'https://weekly.example/indigo';
let mei;

beforeAll(async () => {
  const editor = await server.member('Asha', { email: 'editor@mill.example' });
  mei = await server.member('Mei');
  for (let number = 1; number <= 50; number++) {
    const { id } = await server.send(editor, 'POST', '/news', {
      headline: `Story ${number}`,
      summary: 'In short',
      body: `Text ${number} ${'布'.repeat(19_000)}`,
      sourceName: 'Fictional Dye Weekly',
      sourceUrl: SOURCE,
      region: 'East Asia',
      niches: [number === 1 ? 'design' : 'weaving'],
    });
    await server.send(editor, 'POST', `/news/${id}/publish`);
  }
});

async function openSource() {
  await openApp(mei, '/news');
  fireEvent.press(await screen.findByText('Story 50'));
  await press('Read the source');
  return screen.findByTestId('web view');
}

const storedRows = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value as string);

test('the source opens in a web view that goes to http and https pages only', async () => {
  const view = await openSource();
  // A narrower list would make the library hand other schemes to the system.
  expect(view.props).toMatchObject({ source: { uri: SOURCE }, incognito: true, originWhitelist: ['*'] });
  const mayLoad = (url: string) => view.props.onShouldStartLoadWithRequest({ url });
  expect(['https://other.example', 'HTTP://other.example'].every(mayLoad)).toBe(true);
  expect(['tel:123', 'intent://scan', 'file:///notes', 'textilenetwork://settings'].filter(mayLoad)).toEqual([]);

  fireEvent(view, 'openWindow', { nativeEvent: { targetUrl: 'https://weekly.example/more' } });
  fireEvent(view, 'openWindow', { nativeEvent: { targetUrl: 'market://details' } });
  expect(screen.getByTestId('web view').props.source).toEqual({ uri: 'https://weekly.example/more' });
});

test('a source that does not load can be tried again', async () => {
  fireEvent(await openSource(), 'error');
  expect(await screen.findByText('The page did not load')).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByTestId('web view')).toBeOnTheScreen();
});

test('fifty long items are read after a restart in airplane mode, and go at sign-out', async () => {
  await openApp(mei, '/news');
  await waitFor(async () => expect((await storedRows()).some((row) => row.includes('Text 1 '))).toBe(true));
  for (const row of await storedRows()) expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
  await closeApp();

  await openApp(undefined, '/news');
  setConnected(false);
  await press('Design');
  fireEvent.press(await screen.findByText('Story 1'));
  expect(await screen.findByText(/^Text 1 布{19000}$/)).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Showing what was saved.")).toBeOnTheScreen();

  await act(wipeSession);
  expect((await storedRows()).filter((row) => row.includes('Story'))).toEqual([]);
});
