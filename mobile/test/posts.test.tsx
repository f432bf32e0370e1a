import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { signOut } from '@/services/signOut';
import { closeApp, openApp, press, screen, server, setConnected, type, waitFor } from './support';
import { disk } from './support/fakes/fileSystem';
import { savedImages } from './support/fakes/imageManipulator';
import { choosePhotos, launchImageLibraryAsync } from './support/fakes/imagePicker';

const PHOTO = { width: 4032, height: 3024 };
const postsOf = async (member) => (await server.send(member, 'GET', `/members/${member.id}/posts`)).items;
const draftFilesOf = (member) =>
  [...disk.keys()].filter((uri) => uri.startsWith(`file:///documents/drafts/${member.id}/`));

async function compose(member, words: string, ...photos) {
  await openApp(member);
  await press('Write a post');
  await type('Text', words);
  if (photos.length === 0) return;
  choosePhotos(...photos);
  await press('Add images');
  await screen.findByLabelText('Remove image 1');
}

test('HEIC photos become JPEGs within 2048 px, up to four, and their files go once posted', async () => {
  const mei = await server.member('Mei');
  await compose(mei, 'Lab dips', PHOTO, { width: 3000, height: 4000 }, { width: 800, height: 600 });
  expect(savedImages.slice(-3)).toEqual([
    { width: 2048, height: 1536, format: 'jpeg' },
    { width: 1536, height: 2048, format: 'jpeg' },
    { width: 800, height: 600, format: 'jpeg' },
  ]);

  for (const [photo, outcome] of [
    [{ ...PHOTO, fileSize: 11_000_000 }, 'An image may be up to 10 MB'],
    [{}, /^That is not a JPEG, PNG or HEIC image/],
    [PHOTO, '4/4'],
  ] as const) {
    choosePhotos(photo);
    await press('Add images');
    await screen.findByText(outcome);
    await waitFor(() => expect(screen.getByLabelText('Add images')).toBeEnabled());
  }
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 1 }));
  await press('Add images');
  await screen.findByText('Up to 4 images');
  await press('Remove image 2');
  expect(draftFilesOf(mei)).toHaveLength(3);

  await press('Post');
  await screen.findByText('Posted');
  expect((await postsOf(mei))[0].imageUrls).toHaveLength(3);
  expect(draftFilesOf(mei)).toEqual([]);
});

test('a post queued offline is published once, with its image, after the app was killed', async () => {
  const mei = await server.member('Mei');
  await compose(mei, 'From the mill floor', PHOTO);
  setConnected(false);
  await press('Post');
  await screen.findByText("Will post when you're back online");
  await closeApp();

  await server.inject({ call: 'POST /api/posts', effect: 'loseAnswer', times: 1 });
  setConnected(true);
  await openApp();
  await waitFor(() => expect(draftFilesOf(mei)).toEqual([]));
  expect(await postsOf(mei)).toMatchObject([{ body: 'From the mill floor', imageUrls: [expect.any(String)] }]);
});

test('a draft that is edited after a lost answer ends as one post with the new text', async () => {
  const mei = await server.member('Mei');
  await compose(mei, 'Fisrt try');
  await server.inject({ call: 'POST /api/posts', effect: 'loseAnswer' });
  await press('Post');
  await screen.findByText("Not posted yet: You're offline");
  setConnected(false);
  await waitFor(() => expect(screen.getByLabelText('Edit draft')).toBeEnabled());
  await press('Edit draft');
  await type('Text', 'First try');
  await server.heal();
  setConnected(true);
  await press('Post');
  await screen.findByText('Posted');
  expect(await postsOf(mei)).toMatchObject([{ body: 'First try' }]);
});

test('a draft whose image has gone says so and is kept', async () => {
  const mei = await server.member('Mei');
  await compose(mei, 'Lab dips', PHOTO);
  disk.clear();
  await press('Post');
  await screen.findByText(/^Not posted: An image could not be read/);
  await press('Edit draft');
  await press('Remove image 1');
  await press('Post');
  await screen.findByText('Posted');
  expect(await postsOf(mei)).toMatchObject([{ body: 'Lab dips', imageUrls: [] }]);
});

test('an unposted draft outlasts a restart, and sign-out warns before it wipes the files', async () => {
  const mei = await server.member('Mei');
  await compose(mei, 'Only a thought', PHOTO);
  await closeApp();
  await openApp();
  await screen.findByText('Only a thought');
  expect(draftFilesOf(mei)).toHaveLength(1);
  expect(await postsOf(mei)).toEqual([]);

  const signedOut = signOut();
  await press('Sign out');
  await signedOut;
  expect(draftFilesOf(mei)).toEqual([]);
});

test('Share opens the system sheet, and the feed opens from its cache when offline', async () => {
  const mei = await server.member('Mei', { niche: 'design' });
  const body = { localId: 'one', type: 'update', body: 'New warp', visibility: 'public' };
  const { id } = await server.send(mei, 'POST', '/posts', body);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(mei);
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: `${process.env.STAND_IN_URL}/post/${id}` });

  await waitFor(async () => expect(await AsyncStorage.getItem(`account:${mei.id}:queries`)).toContain('New warp'));
  await closeApp();
  setConnected(false);
  await openApp();
  expect(await screen.findByText('New warp')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});
