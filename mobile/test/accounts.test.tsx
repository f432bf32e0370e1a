import AsyncStorage from '@react-native-async-storage/async-storage';
import { signOut } from '@/services/signOut';
import {
  act,
  closeApp,
  keychain,
  openApp,
  PASSWORD,
  press,
  screen,
  server,
  setConnected,
  type,
  waitFor,
} from './support';

test('a new member signs up and onboards, and the keychain keeps them signed in', async () => {
  await openApp();
  await press('Create account');
  await type('E-mail address', 'mei@mill.example');
  await type('Password', PASSWORD);
  await press('Create account');
  await screen.findByLabelText('Code');
  await type('Code', await server.codeFor('mei@mill.example'));
  await press('Continue');

  await type('Name', 'Mei Lin');
  await press('Country');
  await type('Search', 'viet');
  await press('Vietnam');
  await press('Next');
  await press('Dyeing & finishing');
  await press('Next');
  await press('Add Colour matching');
  await type('Skills', 'color-matching, Ikat');
  await press('Finish');
  await screen.findByLabelText('Home');

  const { token, user } = JSON.parse(keychain.get('session'));
  expect(await server.send({ token }, 'GET', `/members/${user.id}`)).toMatchObject({
    country: 'VN',
    niche: 'dyeing_finishing',
    skills: ['Colour matching', 'Ikat'],
  });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await closeApp();
  await openApp();
  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});

test('signing in with no network says so inline', async () => {
  await openApp(undefined, '/sign-in');
  await type('E-mail address', 'mei@mill.example');
  await type('Password', PASSWORD);
  setConnected(false);
  await press('Sign in');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a session ended elsewhere leads to Sign in and leaves the keychain', async () => {
  const ivan = await server.member('Иван');
  await openApp(ivan);
  await screen.findByLabelText('Home');
  await server.send(ivan, 'POST', '/auth/sign-out');
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('sign-out warns before it wipes a note that has not been sent', async () => {
  const [cem, dia] = [await server.member('Cem'), await server.member('Dia')];
  await openApp(cem, `/member/${dia.id}`);
  await press('Connect: Dia');
  await type('Note (optional)', 'From the fair');
  await press('Close');

  const asked = signOut();
  await screen.findByText(/^1 draft or message has not been sent/);
  await press('Cancel');
  await asked;
  await press('Connect: Dia');
  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('From the fair');

  await type('Note (optional)', ' ');
  await act(signOut);
  expect(keychain.size).toBe(0);
});
