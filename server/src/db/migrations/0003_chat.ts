import type { MigrationStep } from './tools';

export const chat: MigrationStep = ({ run }) =>
  run(
    `create table conversations (
      id TEXT primary key,
      "lowId" TEXT not null references users on delete cascade,
      "highId" TEXT not null references users on delete cascade,
      note TEXT,
      "noteAuthorId" TEXT,
      "readOnly" integer not null,
      "lastSeq" integer not null,
      unique ("lowId", "highId")
    )`,
    `create index conversations_by_high on conversations ("highId")`,
    `create table conversation_members (
      "conversationId" TEXT not null references conversations on delete cascade,
      "userId" TEXT not null,
      "otherId" TEXT not null,
      "readSeq" integer not null,
      "unreadCount" integer not null,
      "lastInTouchAt" bigint not null,
      primary key ("conversationId", "userId")
    )`,
    `create index conversation_members_by_recency on conversation_members ("userId", "lastInTouchAt", "conversationId")`,
    `create index conversation_members_with_unread on conversation_members ("userId", "unreadCount") where "unreadCount" > 0`,
    `create table messages (
      "conversationId" TEXT not null references conversations on delete cascade,
      seq bigint not null,
      id TEXT not null,
      "senderId" TEXT not null,
      "clientId" TEXT not null,
      body TEXT not null,
      "createdAt" bigint not null,
      primary key ("conversationId", seq),
      unique ("senderId", "clientId")
    )`,
  );
