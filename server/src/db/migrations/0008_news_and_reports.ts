import type { MigrationStep } from './tools';

export const newsAndReports: MigrationStep = ({ run }) =>
  run(
    `create table news_items (
      id TEXT primary key,
      "localId" TEXT unique,
      status TEXT not null,
      "createdAt" bigint not null,
      "publishedAt" bigint,
      niches TEXT not null,
      image TEXT references media on delete set null,
      headline TEXT not null,
      summary TEXT not null,
      "sourceName" TEXT not null,
      "sourceUrl" TEXT not null,
      region TEXT not null,
      body TEXT not null
    )`,
    `create index news_by_publication on news_items (status, "publishedAt", id, niches)`,
    `create index news_by_creation on news_items ("createdAt", id)`,
    `create index news_by_image on news_items (image)`,

    `create table reports (
      id TEXT primary key,
      "reporterId" TEXT not null references users on delete cascade,
      "ownerId" TEXT not null references users on delete cascade,
      "targetType" TEXT not null,
      "targetId" TEXT not null,
      reason TEXT not null,
      status TEXT not null,
      "createdAt" bigint not null,
      unique ("targetId", "targetType", "reporterId")
    )`,
    `create index reports_by_status on reports (status, "targetId", "targetType", "createdAt")`,
    `create index reports_by_reporter on reports ("reporterId")`,
    `create index reports_by_owner on reports ("ownerId")`,

    `create table hidden_items (
      "targetId" TEXT not null,
      "targetType" TEXT not null,
      "ownerId" TEXT not null references users on delete cascade,
      "hiddenBy" TEXT not null,
      "hiddenAt" bigint not null,
      primary key ("targetId", "targetType")
    )`,
    `create index hidden_items_by_time on hidden_items ("hiddenAt", "targetId")`,
    `create index hidden_items_by_owner on hidden_items ("ownerId")`,
  );
