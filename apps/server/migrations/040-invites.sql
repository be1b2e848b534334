create table invites (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	email text not null,
	name text,
	"nameKey" text collate "C" not null,
	role text not null,
	permissions text[] not null,
	"presetId" text references presets on delete set null,
	"premisesId" text references premises on delete set null,
	"endsAt" timestamptz,
	note text,
	"invitedBy" text not null references users,
	"codeDigest" text collate "C" not null unique,
	"sealedCode" text not null,
	"proofGuesses" integer not null,
	delivery text not null,
	"mailReason" text,
	"createdAt" timestamptz not null,
	"issuedAt" timestamptz not null,
	"expiresAt" timestamptz not null,
	"sentAt" timestamptz,
	"remindAt" timestamptz,
	"usedAt" timestamptz,
	"usedBy" text references users,
	"declinedAt" timestamptz,
	"revokedAt" timestamptz,
	"revokedFor" text
);
create index on invites ("schemeId", id);
create index on invites (email, "schemeId");
create index on invites ("invitedBy", "schemeId");
create index on invites ("premisesId") where "premisesId" is not null;
create index on invites ("usedBy") where "usedBy" is not null;
create index on invites ("schemeId") where "revokedFor" = 'inviter';
create index on invites ("remindAt") where "remindAt" is not null;
create index on invites ("schemeId", "invitedBy") where delivery = 'held';

create table "inviteMailStops" (
	"schemeId" text not null references schemes on delete cascade,
	"addressDigest" text not null,
	primary key ("schemeId", "addressDigest")
);

create table "inviteMailAllowances" (
	"holderId" text primary key,
	day date,
	used integer not null default 0,
	most integer
);
