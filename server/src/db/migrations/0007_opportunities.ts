import type { MigrationStep } from './tools';

export const opportunities: MigrationStep = ({ run }) =>
  run(
    `create table opportunities (
      id TEXT primary key,
      "posterId" TEXT not null references users on delete cascade,
      "localId" TEXT,
      kind TEXT not null,
      niche TEXT not null,
      country TEXT not null,
      remote integer not null,
      deadline TEXT,
      "expiresAt" bigint not null,
      "closedAt" bigint,
      hidden integer not null,
      listed integer not null,
      "announcedUpTo" TEXT,
      "createdAt" bigint not null,
      title TEXT not null,
      location TEXT,
      skills TEXT not null,
      description TEXT not null,
      unique ("posterId", "localId")
    )`,
    `create index opportunities_by_poster on opportunities ("posterId", "createdAt", id)`,
    `create index listed_opportunities on opportunities
      ("createdAt", id, niche, kind, country, remote, "expiresAt", "posterId") where listed = 1`,
    `create index opportunities_to_announce on opportunities (id) where "announcedUpTo" is not null`,

    `create table opportunity_skills (
      id TEXT not null references opportunities on delete cascade,
      "skillKey" TEXT not null,
      niche TEXT not null,
      kind TEXT not null,
      country TEXT not null,
      remote integer not null,
      "expiresAt" bigint not null,
      "createdAt" bigint not null,
      "posterId" TEXT not null,
      primary key (id, "skillKey")
    )`,
    `create index opportunity_skills_by_skill on opportunity_skills
      ("skillKey", niche, "createdAt", id, kind, country, remote, "expiresAt", "posterId")`,

    `create table applications (
      id TEXT primary key,
      "opportunityId" TEXT not null references opportunities on delete cascade,
      "applicantId" TEXT not null references users on delete cascade,
      status TEXT not null check (status in ('submitted', 'shortlisted', 'declined', 'withdrawn')),
      "createdAt" bigint not null,
      message TEXT not null,
      snapshot TEXT,
      unique ("opportunityId", "applicantId")
    )`,
    `create index applications_by_opportunity on applications ("opportunityId", "createdAt", id)`,
    `create index applications_by_applicant on applications ("applicantId", "createdAt", "opportunityId")`,

    `create table saved_opportunities (
      "opportunityId" TEXT not null references opportunities on delete cascade,
      "userId" TEXT not null references users on delete cascade,
      "createdAt" bigint not null,
      primary key ("opportunityId", "userId")
    )`,
    `create index saved_opportunities_by_user on saved_opportunities ("userId", "createdAt", "opportunityId")`,
  );
