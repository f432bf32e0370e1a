import type { MigrationStep } from './tools';

export const posts: MigrationStep = ({ run }) =>
  run(
    // A post carries its author's niche so that one index serves a niche's feed. The foreign key keeps it current.
    `create unique index profiles_with_niche on profiles ("userId", niche)`,
    `create table posts (
      id TEXT primary key,
      "authorId" TEXT not null,
      niche TEXT not null,
      "localId" TEXT not null,
      type TEXT not null,
      visibility TEXT not null check (visibility in ('public', 'connections')),
      status TEXT not null default 'published' check (status in ('published', 'hidden', 'deleted')),
      "likeCount" integer not null default 0,
      "commentCount" integer not null default 0,
      "createdAt" bigint not null,
      "editedAt" bigint,
      images TEXT not null default '[]',
      title TEXT,
      body TEXT not null,
      unique ("authorId", "localId"),
      foreign key ("authorId", niche) references profiles ("userId", niche) on update cascade on delete cascade
    )`,
    `create index posts_by_author on posts ("authorId", "createdAt", id, status)`,
    `create index posts_by_niche on posts (niche, "createdAt", id, "authorId")
      where status = 'published' and visibility = 'public'`,
    `create index posts_by_time on posts ("createdAt", id, "authorId") where status = 'published'`,

    `create table comments (
      id TEXT primary key,
      "postId" TEXT not null references posts on delete cascade,
      "authorId" TEXT not null references users on delete cascade,
      "localId" TEXT,
      status TEXT not null default 'published' check (status in ('published', 'hidden', 'deleted')),
      "createdAt" bigint not null,
      body TEXT not null,
      unique ("authorId", "postId", "localId")
    )`,
    `create index comments_by_post on comments ("postId", "createdAt", id)`,

    `create table likes (
      "postId" TEXT not null references posts on delete cascade,
      "userId" TEXT not null references users on delete cascade,
      "createdAt" bigint not null,
      primary key ("postId", "userId")
    )`,
    `create index likes_by_user on likes ("userId")`,
  );
