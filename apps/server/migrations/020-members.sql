create table presets (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	name text not null,
	"nameKey" text collate "C" not null,
	permissions text[] not null,
	version integer not null default 0,
	unique ("schemeId", "nameKey")
);

alter table memberships add foreign key ("presetId") references presets on delete set null;
create index on memberships ("presetId") where "presetId" is not null;
create index on memberships ("endsAt") where "endsAt" is not null and status <> 'removed';
create index on memberships ("suspendedUntil") where status = 'suspended';
create index on memberships ("schemeId") where "awaitingApproval";
create index on memberships ("schemeId", "joinedAt") where role = 'coordinator';

create table notices (
	id text not null,
	"userId" text not null references users on delete cascade,
	"schemeId" text not null references schemes on delete cascade,
	text text not null,
	reason text,
	"askId" text references users,
	"createdAt" timestamptz not null,
	primary key ("userId", id)
);
create index on notices ("schemeId");

create table "heldSuspensions" (
	"membershipId" text primary key references memberships on delete cascade,
	until timestamptz
);

create table "endWarnings" (
	"membershipId" text references memberships on delete cascade,
	"endsAt" timestamptz,
	primary key ("membershipId", "endsAt")
);

create table reviews (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"finishedBy" text references users,
	"finishedAt" timestamptz
);
create index on reviews ("schemeId", "finishedAt");
create unique index on reviews ("schemeId") where "finishedAt" is null;

create table "reviewDecisions" (
	"reviewId" text references reviews on delete cascade,
	"membershipId" text references memberships on delete cascade,
	decision text not null check (decision in ('keep', 'suspend', 'remove')),
	primary key ("reviewId", "membershipId")
);
create index on "reviewDecisions" ("membershipId");

create table "reviewSettings" (
	"schemeId" text primary key references schemes on delete cascade,
	"suspendAfterDays" integer,
	"promptedAt" timestamptz,
	"calledAt" timestamptz
);

create table "dormancyWarnings" (
	"membershipId" text primary key references memberships on delete cascade,
	"warnedAt" timestamptz not null
);
