import type { MigrationStep } from './tools';

export const profileSections: MigrationStep = ({ run }) =>
  run(
    `create table profile_sections (
      "userId" TEXT primary key references users on delete cascade,
      achievements TEXT not null default '[]',
      email TEXT not null default '',
      phone TEXT not null default '',
      website TEXT not null default ''
    )`,
    `create table experiences (
      id TEXT primary key,
      "userId" TEXT not null references users on delete cascade,
      "localId" TEXT not null,
      title TEXT not null,
      organisation TEXT not null,
      "startDate" TEXT not null,
      "endDate" TEXT,
      description TEXT not null,
      unique ("userId", "localId")
    )`,

    `create index unread_notifications on notifications ("userId", "actorId") where read = 0`,
  );
