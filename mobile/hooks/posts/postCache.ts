import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page, Post } from '@textile/contract';
import { editLists, itemsOf } from '@/hooks/usePagedQuery';

const LISTS = ['posts', 'lists'];
export const FEED_KEY = [...LISTS, 'feed'];
export const memberPostsKey = (memberId: string): QueryKey => [...LISTS, memberId];
export const postKey = (id: string): QueryKey => ['posts', 'one', id];
export const commentsKey = (postId: string): QueryKey => ['posts', 'comments', postId];

export function findListedPost(client: QueryClient, id: string): Post | undefined {
  return client
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: LISTS })
    .flatMap(([, list]) => itemsOf(list))
    .find((post) => post.id === id);
}

/** Changes the post wherever it is shown. */
export function changePost(client: QueryClient, id: string, change: (post: Post) => Post): void {
  client.setQueryData<Post>(postKey(id), (post) => post && change(post));
  editLists<Post>(client, LISTS, (posts) => posts.map((post) => (post.id === id ? change(post) : post)));
}

export function unlistPost(client: QueryClient, id: string): void {
  editLists<Post>(client, LISTS, (posts) => posts.filter((post) => post.id !== id));
}

/** Puts a new item at the top of a list, where a fetch that began before it existed cannot take it away. */
export function putFirst<Item extends { id: string }>(client: QueryClient, queryKey: QueryKey, item: Item): void {
  void client.cancelQueries({ queryKey });
  editLists<Item>(client, queryKey, (items, page) => [
    ...(page === 0 ? [item] : []),
    ...items.filter(({ id }) => id !== item.id),
  ]);
  void client.invalidateQueries({ queryKey });
}
