import { Platform } from 'react-native';
import { act, openApp, press, screen, server, waitFor } from './support';
import { choosePhotos } from './support/fakes/imagePicker';
import notifee, { pressInTray, tray } from './support/fakes/notifee';

const timesCalled = async (start) => (await server.calls()).filter(({ call }) => call.startsWith(start)).length;

/** The app fetches its account again once its socket has connected. */
async function openConnected(member, path?) {
  const before = await timesCalled('GET /api/account');
  await openApp(member, path);
  await waitFor(async () => expect(await timesCalled('GET /api/account')).toBeGreaterThanOrEqual(before + 3));
}

test('an invitation shows in the tray as plain text, and a tap opens its subject', async () => {
  const [mei, ivan] = [await server.member('Mei'), await server.member('Иван <b>')];
  await openConnected(mei);
  await server.send(ivan, 'POST', '/connections', { addresseeId: mei.id });

  const name = Platform.OS === 'android' ? 'Иван &lt;b>' : 'Иван <b>';
  await waitFor(() => expect([...tray.values()]).toMatchObject([{ body: `${name} invited you to connect` }]));
  expect(await screen.findByLabelText('Notifications, 1 new')).toBeOnTheScreen();
  act(() => pressInTray([...tray.keys()][0]));
  expect(await screen.findByLabelText('Accept: Иван <b>')).toBeOnTheScreen();
  await waitFor(async () => expect(await server.send(mei, 'GET', '/notifications/unread')).toEqual({ count: 0 }));
});

test('a count asked for before the socket connected is asked for again, though its answer is still on the way', async () => {
  const call = 'GET /api/notifications/unread';
  const before = await timesCalled(call);
  await server.inject({ call, delay: 3000, times: 1 });
  await openApp(await server.member('Mei'));
  await waitFor(async () => expect(await timesCalled(call)).toBeGreaterThanOrEqual(before + 2));
});

test('a tap that starts the app opens the list', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'from an earlier run' } });
  await openApp(await server.member('Mei'));
  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

test('signing out empties the tray', async () => {
  const [mei, ivan] = [await server.member('Mei'), await server.member('Иван')];
  await openConnected(mei, '/settings');
  await server.send(ivan, 'POST', '/connections', { addresseeId: mei.id });
  await waitFor(() => expect(tray.size).toBe(1));
  await press('Sign out');
  await waitFor(() => expect(tray.size).toBe(0));
});

test("a profile photo comes from the phone's library", async () => {
  const mei = await server.member('Mei');
  await openApp(mei, `/member/${mei.id}`);
  choosePhotos({ width: 3000, height: 4000 });
  await press('Change photo');
  await waitFor(async () =>
    expect((await server.send(mei, 'GET', `/members/${mei.id}`)).photoUrl).toMatch(/\/api\/media\//),
  );
});
