create table "joinLinks" (
	"schemeId" text primary key references schemes on delete cascade,
	"tokenDigest" text collate "C" not null unique,
	"sealedToken" text not null,
	enabled boolean not null default false,
	"onHomepage" boolean not null default false
);

create table "joinRequests" (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"userId" text not null references users,
	role text not null check (role in ('authority', 'member')),
	note text,
	premises text not null,
	"premisesKey" text collate "C" not null,
	"createdAt" timestamptz not null,
	"declinedAt" timestamptz,
	unique ("userId", "schemeId")
);
create index on "joinRequests" ("schemeId", id);
