create table invites (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	email text not null,
	role text not null,
	permissions text[] not null,
	"invitedBy" text not null references users,
	"codeDigest" text not null unique,
	"sealedCode" text not null,
	"expiresAt" timestamptz not null,
	"usedAt" timestamptz,
	"revokedAt" timestamptz,
	"createdAt" timestamptz not null
);
create index on invites ("schemeId", email);
