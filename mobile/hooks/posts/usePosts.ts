import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type Post, postsApi } from '@textile/contract';
import { useAccount } from '@/contexts/AccountScope';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';
import { failedWith } from '@/services/api/failure';
import { changePost, FEED_KEY, findListedPost, memberPostsKey, postKey, unlistPost } from './postCache';

export function useFeed(): PagedQuery<Post> {
  return usePagedQuery(FEED_KEY, postsApi.feed, { query: {} }, { keep: 2 });
}

export function useMemberPosts(id: string): PagedQuery<Post> {
  const keep = id === useAccount().user.id ? 1 : undefined;
  return usePagedQuery(memberPostsKey(id), postsApi.byMember, { params: { id }, query: {} }, { keep });
}

/** Opens on the list's copy, and gives the lists what the server now says. */
export function usePost(id: string): UseQueryResult<Post> {
  const client = useQueryClient();
  return useQuery({
    queryKey: postKey(id),
    queryFn: ({ signal }) =>
      call(postsApi.get, { params: { id } }, { signal }).then(
        (post) => {
          changePost(client, id, () => post);
          return post;
        },
        (error: unknown) => {
          if (failedWith(error, 'not_found')) unlistPost(client, id);
          throw error;
        },
      ),
    initialData: () => findListedPost(client, id),
  });
}
