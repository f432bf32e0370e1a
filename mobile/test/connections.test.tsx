import { Share } from 'react-native';
import { closeApp, openApp, press, screen, server, setConnected, type, waitFor } from './support';

test('an invitation arrives live, and accepting it adds the connection', async () => {
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  await openApp(ana, '/network?show=invitations');
  await screen.findByText('No invitations waiting');
  await server.send(bo, 'POST', '/connections', { addresseeId: ana.id, note: 'We met in Porto' });

  await screen.findByText('We met in Porto');
  await screen.findByLabelText('Network, 1 new');
  await press('Accept: Bo');
  await press('Connections');
  expect(await screen.findByText(/^Connected since/)).toBeOnTheScreen();
});

test('a note typed in airplane mode is kept for its writer alone', async () => {
  const [cem, dia, eve] = [await server.member('Cem'), await server.member('Dia'), await server.member('Eve')];
  await openApp(cem, `/member/${dia.id}`);
  await press('Connect: Dia');
  await type('Note (optional)', 'From the fair');
  setConnected(false);
  await press('Send invitation');
  await screen.findAllByText("You're offline");
  await closeApp();
  setConnected(true);

  await openApp(eve, `/member/${dia.id}`);
  await press('Connect: Dia');
  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('');
  await closeApp();

  await openApp(cem, `/member/${dia.id}`);
  await press('Connect: Dia');
  await press('Send invitation');
  await screen.findByText('Your invitation');
  expect((await server.send(dia, 'GET', '/invitations')).items).toMatchObject([{ note: 'From the fair' }]);
});

test("the profile link goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const mei = await server.member('Mei');
  await openApp(mei, '/network?show=connections');
  await press('Share my profile link');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: `${process.env.STAND_IN_URL}/member/${mei.id}` }));
});
