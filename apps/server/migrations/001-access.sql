create table users (
	id text primary key,
	email text unique,
	"emailVerifiedAt" timestamptz,
	"passwordHash" text,
	"displayName" text not null,
	"nameKey" text collate "C" not null,
	premises text,
	"photoId" text,
	"twoStepEnabled" boolean not null default false,
	"badgeKind" text check ("badgeKind" in ('police', 'council', 'business')),
	"badgeLabel" text,
	"badgeExpiresAt" timestamptz,
	"mutedTypes" text[] not null default '{}',
	"lastSeenAt" timestamptz,
	"deletionRequestedAt" timestamptz,
	"erasedAt" timestamptz,
	"createdAt" timestamptz not null
);

create table sessions (
	id text primary key,
	"userId" text not null references users on delete cascade,
	"deviceName" text,
	generation integer not null default 0,
	"createdAt" timestamptz not null,
	"lastSeenAt" timestamptz not null
);
create index on sessions ("userId");

create table schemes (
	id text primary key,
	name text not null,
	type text not null check (type in ('pub', 'shop', 'town', 'hotel', 'other')),
	town text not null,
	slug text not null unique,
	"forceArea" text,
	"advisersOnly" boolean not null default false,
	"requireTwoStep" boolean not null default false,
	"roleDefaults" jsonb not null,
	"agreementVersion" integer not null default 0,
	"agreementRenewMonths" integer,
	"verifiedAt" timestamptz,
	"closedAt" timestamptz,
	version integer not null default 0,
	"createdAt" timestamptz not null
);

create table memberships (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"userId" text not null references users,
	role text not null check (role in ('coordinator', 'authority', 'member')),
	permissions text[] not null,
	"presetId" text,
	status text not null check (status in ('active', 'suspended', 'removed')),
	"statusReason" text,
	"suspendedUntil" timestamptz,
	"awaitingApproval" boolean not null default false,
	"endsAt" timestamptz,
	"agreedVersion" integer not null default 0,
	"agreedAt" timestamptz,
	"invitedBy" text references users,
	favourite boolean not null default false,
	muted boolean not null default false,
	version integer not null default 0,
	"joinedAt" timestamptz not null,
	unique ("schemeId", "userId")
);
create index on memberships ("userId");

create table activity (
	id text primary key,
	"schemeId" text references schemes on delete cascade,
	"actorKind" text not null,
	"actorId" text,
	action text not null,
	"targetType" text not null,
	"targetId" text not null,
	"subjectId" text,
	detail jsonb,
	private boolean not null,
	at timestamptz not null
);
create index on activity ("schemeId", at, id);
create index on activity ("actorId", "schemeId", at, id);
create index on activity ("subjectId", "schemeId", at, id) where "subjectId" is not null;

create table notifications (
	id text not null,
	-- Users are blanked, never deleted, and a reference would lock each one told.
	"userId" text not null,
	"schemeId" text references schemes on delete cascade,
	type text not null,
	"targetId" text not null,
	occasion text not null,
	text text not null,
	urgent boolean not null,
	silent boolean not null,
	"createdAt" timestamptz not null,
	"readAt" timestamptz,
	primary key ("targetId", "userId", type, occasion)
);
create index on notifications ("userId", type) where "readAt" is null;

create table throttles (
	key text primary key,
	count integer not null,
	"resetAt" timestamptz not null
);
