create table "deviceTokens" (
	"sessionId" text primary key references sessions on delete cascade,
	"userId" text not null references users on delete cascade,
	token text not null unique,
	platform text not null check (platform in ('ios', 'android')),
	"updatedAt" timestamptz not null
);
create index on "deviceTokens" ("userId");
