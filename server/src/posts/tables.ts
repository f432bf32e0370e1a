import type { Niche, PostStatus, PostType, PostVisibility } from '@textile/contract';
import type { Generated } from 'kysely';

export interface PostTables {
  /** A deleted post keeps its row, so that its `localId` stays spent. */
  posts: {
    id: string;
    authorId: string;
    /** Always the author's present niche. */
    niche: Niche;
    localId: string;
    type: PostType;
    visibility: PostVisibility;
    status: Generated<PostStatus>;
    likeCount: Generated<number>;
    /** Of published comments. */
    commentCount: Generated<number>;
    createdAt: number;
    editedAt: number | null;
    /** A JSON array of media names. */
    images: Generated<string>;
    title: string | null;
    body: string;
  };
  comments: {
    id: string;
    postId: string;
    authorId: string;
    localId: string | null;
    status: Generated<PostStatus>;
    createdAt: number;
    body: string;
  };
  likes: { postId: string; userId: string; createdAt: number };
}
