import type { MigrationStep } from './tools';

export const network: MigrationStep = ({ run }) =>
  run(
    `create table connections (
      id TEXT primary key,
      pair TEXT not null,
      "requesterId" TEXT not null references users on delete cascade,
      "addresseeId" TEXT not null references users on delete cascade,
      note TEXT,
      status TEXT not null check (status in ('pending', 'accepted', 'declined', 'withdrawn', 'removed')),
      "conversationId" TEXT,
      "createdAt" bigint not null,
      "respondedAt" bigint,
      "endedAt" bigint,
      "endedBy" TEXT,
      check ("requesterId" <> "addresseeId")
    )`,
    `create unique index one_live_connection_per_pair on connections (pair) where status in ('pending', 'accepted')`,
    `create index connections_by_pair on connections (pair)`,
    `create index connections_by_requester on connections ("requesterId", "createdAt", id, status)`,
    `create index connections_by_addressee on connections ("addresseeId", status, "createdAt", id)`,

    `create table connection_edges (
      "userId" TEXT not null references users on delete cascade,
      "otherId" TEXT not null references users on delete cascade,
      "otherNameKey" TEXT not null,
      "connectionId" TEXT not null,
      "connectedAt" bigint not null,
      primary key ("userId", "otherId")
    )`,
    `create index connection_edges_by_other on connection_edges ("otherId")`,
    `create index connection_edges_by_age on connection_edges ("userId", "connectedAt", "otherId")`,
    `create index connection_edges_by_name on connection_edges ("userId", "otherNameKey", "otherId")`,

    `create table private_notes (
      "userId" TEXT not null references users on delete cascade,
      "otherId" TEXT not null references users on delete cascade,
      body TEXT not null,
      "bodyKey" TEXT not null,
      primary key ("userId", "otherId")
    )`,
    `create index private_notes_by_other on private_notes ("otherId")`,

    `create table blocks (
      "blockerId" TEXT not null references users on delete cascade,
      "blockedId" TEXT not null references users on delete cascade,
      "createdAt" bigint not null,
      primary key ("blockerId", "blockedId")
    )`,
    `create index blocks_by_blocked on blocks ("blockedId", "blockerId")`,
  );
