import { notificationsApi, opportunitiesApi, postsApi } from '@textile/contract';
import { applyTo, byId, postListing } from '../server/test/support/listings';
import { comment, publish } from '../server/test/support/posts';
import { button, connect, expect, invite, test } from './support';

test('every kind of notification opens its subject', async ({ server, openApp }) => {
  const mei = await server.member('Mei', { skills: ['Ikat'] });
  const [ivan, asha] = [await server.member('Иван'), await server.member('Asha')];
  await invite(asha, mei);
  const { conversationId } = await connect(mei, ivan);
  await (await ivan.openSocket()).emitWithAck('message:send', { conversationId, body: 'Hello', clientId: '1' });
  const post = await publish(mei);
  await ivan.call(postsApi.like, byId(post));
  await comment(ivan, post);
  const own = await postListing(mei);
  await applyTo(ivan, own);
  const [match, other] = [await postListing(ivan, { skills: ['Ikat'] }), await postListing(ivan)];
  await ivan.call(opportunitiesApi.shortlist, byId((await applyTo(mei, match)).body));
  await ivan.call(opportunitiesApi.decline, byId((await applyTo(mei, other)).body));
  await expect.poll(() => mei.call(notificationsApi.unreadCount)).toEqual({ count: 9 });

  const page = await openApp(mei);
  await button(page, 'Notifications, 9 new').click();
  const subjects = {
    'Иван accepted your invitation': `/member/${ivan.id}`,
    'Иван sent you a message': `/conversation/${conversationId}`,
    'Иван liked your post': `/post/${post.id}`,
    'Иван commented on your post': `/post/${post.id}`,
    'Иван applied to your listing': `/opportunity/${own.id}/applicants`,
    'Иван posted an opportunity that matches you': `/opportunity/${match.id}`,
    'Иван shortlisted your application': `/opportunity/${match.id}`,
    'Иван declined your application': `/opportunity/${other.id}`,
    'Asha invited you to connect': `/member/${asha.id}`,
  };
  for (const [name, path] of Object.entries(subjects)) {
    await page.getByRole('link', { name }).click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/notifications');
  }
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a toggle stops its kind, others arrive live, and all can be marked read', async ({ server, openApp }) => {
  const [mei, ivan] = [await server.member('Mei'), await server.member('Иван')];
  const post = await publish(mei);
  const page = await openApp(mei, '/settings');
  await page.getByRole('switch', { name: 'Likes' }).click();
  await expect.poll(() => mei.call(notificationsApi.settings)).toMatchObject({ like: false, comment: true });
  await button(page, 'Back').click();

  await ivan.call(postsApi.like, byId(post));
  await comment(ivan, post);
  await button(page, 'Notifications, 1 new').click();
  const row = page.getByRole('link', { name: /your post/ });
  await expect(row).toHaveAccessibleName(/^Иван commented.*Unread$/);
  await button(page, 'Mark all as read').click();
  await expect(row).not.toHaveAccessibleName(/Unread/);
  await expect(button(page, 'Mark all as read')).toBeHidden();
});

test('a sentence that starts with an Arabic name still reads from the left', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  await invite(await server.member('ليلى حسن'), mei);
  const page = await openApp(mei, '/notifications');
  await expect(page.getByText('invited you to connect')).toHaveCSS('direction', 'ltr');
});
