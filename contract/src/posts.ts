import { z } from 'zod';
import { endpoints, pageOf, pageQuery } from './endpoint';
import { id, idempotencyKey, idParams, isBlank, line, text, timestamp } from './fields';
import { mediaUrlSchema } from './media';
import { personSchema } from './members';
import { problem } from './problems';

export const MAX_POST_TITLE_LENGTH = 150;
export const MAX_POST_LENGTH = 5000;
export const MAX_POST_IMAGES = 4;
const MAX_COMMENT_LENGTH = 1000;

export const postTypeSchema = z.enum(['update', 'article', 'experience']);
export type PostType = z.output<typeof postTypeSchema>;

export const postVisibilitySchema = z.enum(['public', 'connections']);
export type PostVisibility = z.output<typeof postVisibilitySchema>;

const postStatusSchema = z.enum(['published', 'hidden', 'deleted']);
/** Of a post or a comment. Only its author is ever shown one that is not published. */
export type PostStatus = z.output<typeof postStatusSchema>;

const postSchema = z
  .object({
    id,
    authorId: id,
    author: personSchema,
    type: postTypeSchema,
    title: z.string().nullable(),
    body: z.string(),
    imageUrls: z.array(z.string()).describe('Signed links, which expire within 48 hours'),
    visibility: postVisibilitySchema,
    status: postStatusSchema,
    likeCount: z.int(),
    commentCount: z.int(),
    liked: z.boolean().describe('By the caller'),
    createdAt: timestamp,
    editedAt: timestamp.nullable(),
  })
  .meta({ id: 'Post' });
export type Post = z.output<typeof postSchema>;

export const postContentSchema = z
  .object({
    type: postTypeSchema,
    title: line({ max: MAX_POST_TITLE_LENGTH }).nullish().describe('An article needs one, and no other type keeps one'),
    body: text({ max: MAX_POST_LENGTH }).describe('May be empty beside an image'),
    imageUrls: z
      .array(mediaUrlSchema)
      .refine((urls) => urls.length <= MAX_POST_IMAGES, problem('too_many_images', { limit: MAX_POST_IMAGES }))
      .meta({ maxItems: MAX_POST_IMAGES })
      .default([]),
    visibility: postVisibilitySchema,
  })
  .refine(({ type, title }) => type !== 'article' || !isBlank(title ?? ''), { ...problem('required'), path: ['title'] })
  .refine(({ body, imageUrls }) => !isBlank(body) || imageUrls.length > 0, { ...problem('required'), path: ['body'] });
export type PostContent = z.output<typeof postContentSchema>;

const commentSchema = z
  .object({
    id,
    postId: id,
    authorId: id,
    author: personSchema,
    body: z.string(),
    status: postStatusSchema,
    createdAt: timestamp,
  })
  .meta({ id: 'Comment' });
export type PostComment = z.output<typeof commentSchema>;

const onePost = { params: idParams, response: postSchema } as const;
const postList = { method: 'GET', query: pageQuery, response: pageOf(postSchema) } as const;

export const postsApi = endpoints({
  feed: {
    ...postList,
    summary: "Posts by the caller, their connections and their niche's members, newest first",
    path: '/feed',
  },
  byMember: { ...postList, summary: "A member's posts, newest first", path: '/members/:id/posts', params: idParams },
  publish: {
    summary: 'Publish a post. A repeated `localId` answers 200 with the first post, even a deleted one',
    method: 'POST',
    path: '/posts',
    body: postContentSchema.safeExtend({ localId: idempotencyKey }),
    response: postSchema,
    status: 201,
  },
  get: { ...onePost, summary: 'A post', method: 'GET', path: '/posts/:id' },
  edit: { ...onePost, summary: "Edit one's post", method: 'PUT', path: '/posts/:id', body: postContentSchema },
  delete: { summary: "Delete one's post", method: 'DELETE', path: '/posts/:id', params: idParams },
  like: { ...onePost, summary: 'Like a post', method: 'PUT', path: '/posts/:id/like' },
  unlike: { ...onePost, summary: 'Take a like back', method: 'DELETE', path: '/posts/:id/like' },
  comments: {
    summary: "A post's comments, newest first",
    method: 'GET',
    path: '/posts/:id/comments',
    params: idParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  comment: {
    summary: 'Comment on a post. A repeated `localId` gives the first comment',
    method: 'POST',
    path: '/posts/:id/comments',
    params: idParams,
    body: z.object({ body: text({ min: 1, max: MAX_COMMENT_LENGTH }), localId: idempotencyKey.optional() }),
    response: commentSchema,
    status: 201,
  },
  deleteComment: { summary: "Delete one's comment", method: 'DELETE', path: '/comments/:id', params: idParams },
});
