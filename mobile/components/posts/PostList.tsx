import type { Post } from '@textile/contract';
import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { PostCard } from './PostCard';

export function PostList(props: {
  query: PagedQuery<Post>;
  header: ReactElement;
  empty: ReactElement;
  rowsInView?: number;
}): ReactNode {
  return (
    <PagedList shape="cards" keyOf={(post) => post.id} renderItem={(post) => <PostCard post={post} />} {...props} />
  );
}
