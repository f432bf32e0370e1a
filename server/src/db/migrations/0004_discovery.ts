import type { MigrationStep } from './tools';

export const discovery: MigrationStep = ({ run }) =>
  run(
    `create table dismissed_suggestions (
      "userId" TEXT not null references users on delete cascade,
      "memberId" TEXT not null references users on delete cascade,
      primary key ("userId", "memberId")
    )`,
    `create index dismissed_suggestions_by_member on dismissed_suggestions ("memberId")`,

    `create index profiles_by_contact_hash on profiles ("contactEmailHash")`,
    `create table contact_hashes (
      "userId" TEXT not null references users on delete cascade,
      hash TEXT not null,
      primary key ("userId", hash)
    )`,
    `create table contact_tries (
      "userId" TEXT not null references users on delete cascade,
      "triedAt" bigint not null,
      count integer not null,
      primary key ("userId", "triedAt")
    )`,
  );
