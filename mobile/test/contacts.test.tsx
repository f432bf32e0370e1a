import { Linking } from 'react-native';
import { closeApp, openApp, press, screen, server, waitFor } from './support';
import { Contact, phone, requestPermissionsAsync } from './support/fakes/contacts';

const contactCalls = async () => (await server.calls()).filter(({ call }) => call.includes('/api/contacts'));
const contact = (fullName: string, ...addresses: string[]) => ({
  fullName,
  emails: addresses.map((address) => ({ address })),
});

beforeEach(() => jest.clearAllMocks());

test('acceptance check 10: Contacts permission denied', async () => {
  Object.assign(phone, { access: 'denied', contacts: [contact('Mei Lin', 'mei@mill.example')] });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp(await server.member('Ståle'), '/network?show=suggestions');
  await press('Find contacts');

  expect(await screen.findByText(/allow access to contacts in your phone's settings/)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
  expect(await contactCalls()).toEqual([]);
});

test("the explanation comes before the system's prompt, and refusing it uploads nothing", async () => {
  Object.assign(phone, { access: 'unasked', answerToPrompt: 'denied' });
  await openApp(await server.member('Ståle'), '/find-contacts');
  await screen.findByText(/only the hashes are sent/);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');
  expect(await screen.findByLabelText('Open settings')).toBeOnTheScreen();
  expect(await contactCalls()).toEqual([]);
});

test('4,000 contacts go in batches with progress, and no request holds a name or an address', async () => {
  await server.member('Mei Lin', { email: 'mei@mill.example' });
  const crowd = Array.from({ length: 4000 }, (_, at) =>
    contact(
      `Buyer ${at}`,
      ...['a', 'b', 'c'].slice(0, [0, 1, 3, 0][at % 4]).map((box) => `${box}${at}@buyers.example`),
    ),
  );
  Object.assign(phone, {
    access: 'unasked',
    answerToPrompt: 'full',
    contacts: [...crowd, { fullName: 'No field' }, contact('Auntie', ' Mei@Mill.example ', 'mei@mill.example')],
  });
  await server.inject({ call: 'POST /api/contacts/match', delay: 400 });
  await openApp(await server.member('Ståle'), '/find-contacts');
  const before = (await server.calls()).length;
  await press('Continue');

  await screen.findByText(/Checked \d+ of 4001 addresses/);
  expect(await screen.findByLabelText('Connect: Mei Lin')).toBeOnTheScreen();
  const batches = (await contactCalls()).flatMap(({ body }) => (body ? [body.hashes] : []));
  expect(batches.map((hashes) => hashes.length)).toEqual([1000, 1000, 1000, 1000, 1]);
  expect(batches.flat().filter((hash) => !/^[0-9a-f]{64}$/.test(hash))).toEqual([]);
  expect(JSON.stringify((await server.calls()).slice(before))).not.toMatch(/@|%40|buyer|auntie|mill/i);
});

test('limited access says so, and leads to settings', async () => {
  Object.assign(phone, { access: 'limited', contacts: [] });
  await openApp(await server.member('Ståle'), '/find-contacts');
  await press('Continue');
  expect(await screen.findByText(/You shared only some contacts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
});

test('a retry sends only what is left, and a later visit shows the matches with no upload', async () => {
  const crowd = Array.from({ length: 1000 }, (_, at) => contact('Buyer', `${at}@buyers.example`));
  Object.assign(phone, { access: 'full', contacts: [...crowd, contact('Late', 'late@mill.example')] });
  const member = await server.member('Ståle');
  const before = (await contactCalls()).length;
  const batchSizes = async () => (await contactCalls()).slice(before).flatMap(({ body }) => body?.hashes.length ?? []);
  await server.inject({ call: 'POST /api/contacts/match', times: 1 });
  await server.inject({ call: 'POST /api/contacts/match', effect: 'drop', times: 1 });
  await openApp(member, '/find-contacts');
  await press('Continue');
  await screen.findByText("You're offline");
  await press('Try again');
  await waitFor(async () =>
    expect(await server.send(member, 'GET', '/contacts/settings')).toMatchObject({ storedHashes: 1001 }),
  );

  await closeApp();
  await server.member('Late Joiner', { email: 'late@mill.example' });
  await openApp(member, '/find-contacts');
  await press('See matches from last time');
  expect(await screen.findByLabelText('Connect: Late Joiner')).toBeOnTheScreen();
  expect(await batchSizes()).toEqual([1000, 1, 1]);
});
