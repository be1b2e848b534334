create table "domainProofs" (
	"userId" text primary key references users,
	domain text not null,
	"expiresAt" timestamptz not null,
	warned boolean not null
);
create index on "domainProofs" ("expiresAt") where not warned;

create table officers (
	"userId" text primary key references users,
	rank text not null,
	"collarNumber" text not null,
	team text not null
);

create table organisations (
	id text primary key,
	kind text not null check (kind in ('force', 'council', 'business')),
	name text not null,
	"forceId" text unique references forces on delete set null,
	domain text,
	"createdAt" timestamptz not null
);

create table "organisationPeople" (
	"organisationId" text references organisations on delete cascade,
	"userId" text references users,
	admin boolean not null,
	"joinedAt" timestamptz not null,
	primary key ("organisationId", "userId")
);
create index on "organisationPeople" ("userId");

create table "organisationInvitations" (
	id text primary key,
	"organisationId" text not null references organisations on delete cascade,
	email text not null,
	"invitedBy" text not null references users,
	"expiresAt" timestamptz not null,
	unique ("organisationId", email)
);
create index on "organisationInvitations" (email);

create table holdings (
	"membershipId" text primary key references memberships on delete cascade,
	"organisationId" text references organisations on delete cascade
);
create index on holdings ("organisationId");

create table vacancies (
	"organisationId" text references organisations on delete cascade,
	"schemeId" text references schemes on delete cascade,
	primary key ("organisationId", "schemeId")
);

create table "strandedLeavers" (
	"membershipId" text primary key references memberships on delete cascade,
	"organisationId" text references organisations on delete set null,
	"reportedAt" timestamptz not null
);

create table "premisesClaims" (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"premisesId" text not null references premises on delete cascade,
	"organisationId" text not null references organisations on delete cascade,
	"claimedBy" text not null references users,
	"createdAt" timestamptz not null,
	"confirmedAt" timestamptz,
	unique ("premisesId", "organisationId")
);
create unique index on "premisesClaims" ("premisesId") where "confirmedAt" is not null;
create index on "premisesClaims" ("schemeId") where "confirmedAt" is null;
create index on "premisesClaims" ("organisationId");

create table "trustedOrganisations" (
	"schemeId" text references schemes on delete cascade,
	"organisationId" text references organisations on delete cascade,
	primary key ("schemeId", "organisationId")
);

create table handovers (
	id text primary key,
	kind text not null check (kind in ('handover', 'cover')),
	"leaverId" text not null references users,
	"namedBy" text not null references users,
	"successorEmail" text not null,
	"successorId" text references users,
	"endsAt" timestamptz not null,
	"createdAt" timestamptz not null
);
create index on handovers ("leaverId");
create index on handovers ("successorId");
create index on handovers ("successorEmail") where "successorId" is null;

create table "handoverParts" (
	id text primary key,
	"handoverId" text not null references handovers on delete cascade,
	"schemeId" text not null references schemes on delete cascade,
	"membershipId" text not null references memberships on delete cascade,
	"organisationId" text references organisations on delete set null,
	state text not null,
	premises jsonb,
	"endedBefore" timestamptz,
	"outlivesLeaver" boolean not null default false,
	loan jsonb,
	unique ("handoverId", "schemeId")
);
create index on "handoverParts" ("schemeId") where state = 'waiting';
create index on "handoverParts" ("membershipId");
create index on "handoverParts" ("organisationId");
