import type { MigrationStep } from './tools';

export const core: MigrationStep = ({ run }) =>
  run(
    `create table server_secrets (name TEXT primary key, value TEXT not null)`,

    `create table users (
      id TEXT primary key,
      email TEXT not null unique,
      "passwordHash" TEXT,
      "createdAt" bigint not null
    )`,
    `create table sessions (
      id TEXT primary key,
      "userId" TEXT not null references users on delete cascade,
      "byCode" integer not null,
      "createdAt" bigint not null,
      "lastUsedAt" bigint not null
    )`,
    `create index sessions_by_user on sessions ("userId")`,
    `create index sessions_by_last_use on sessions ("lastUsedAt")`,
    `create table waiting_sign_ups (
      email TEXT primary key,
      "passwordHash" TEXT not null,
      "createdAt" bigint not null
    )`,
    `create table one_time_codes (
      id TEXT primary key,
      email TEXT not null,
      "codeHash" TEXT not null,
      "triesLeft" integer not null,
      "createdAt" bigint not null
    )`,
    `create index one_time_codes_by_email on one_time_codes (email, "createdAt")`,

    `create table media (
      name TEXT primary key,
      "ownerId" TEXT not null references users on delete cascade,
      "subjectId" TEXT,
      "needsSignature" integer not null,
      "createdAt" bigint not null
    )`,
    `create index media_by_owner on media ("ownerId")`,
    `create index media_by_subject on media ("subjectId", "createdAt")`,

    `create table profiles (
      "userId" TEXT primary key references users on delete cascade,
      name TEXT not null,
      "nameKey" TEXT not null,
      headline TEXT not null,
      photo TEXT,
      country TEXT not null,
      niche TEXT not null,
      skills TEXT not null,
      "contactEmailHash" TEXT,
      hidden integer not null default 0,
      "joinedAt" bigint not null,
      "updatedAt" bigint not null,
      revision bigint not null default 0
    )`,
    `create index profiles_by_revision on profiles (revision, "userId")`,
    `create table profile_revision (id integer primary key check (id = 1), latest bigint not null)`,
    `create table member_skills (
      "userId" TEXT not null references profiles on delete cascade,
      "skillKey" TEXT not null,
      niche TEXT not null,
      primary key ("userId", "skillKey")
    )`,
    `create index member_skills_by_skill on member_skills ("skillKey", niche, "userId")`,

    `create table notifications (
      id TEXT primary key,
      "userId" TEXT not null references users on delete cascade,
      kind TEXT not null,
      "refId" TEXT not null,
      "actorId" TEXT not null references users on delete cascade,
      read integer not null,
      "createdAt" bigint not null,
      unique ("refId", kind, "userId", "actorId")
    )`,
    `create index notifications_by_user on notifications ("userId", "createdAt", id)`,
    `create index notifications_by_actor on notifications ("actorId")`,
    `create table muted_notifications (
      "userId" TEXT not null references users on delete cascade,
      kind TEXT not null,
      primary key ("userId", kind)
    )`,
  );
