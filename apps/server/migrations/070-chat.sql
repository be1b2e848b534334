create table threads (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	kind text not null check (kind in ('direct', 'group')),
	title text,
	-- The two people of a direct thread, in order.
	pair text[] check ((pair is null) = (kind = 'group')),
	-- These two change with every message, so no index may name them.
	"lastPosition" integer not null default 0,
	"lastMessageAt" timestamptz not null,
	unique ("schemeId", pair)
) with (fillfactor = 50);

create table seats (
	"threadId" text not null references threads on delete cascade,
	"userId" text not null references users,
	"seesAfter" timestamptz not null,
	"readUpTo" timestamptz not null,
	"readAt" timestamptz,
	primary key ("threadId", "userId")
) with (fillfactor = 80);
create index on seats ("userId");

create table messages (
	id text primary key,
	"threadId" text not null references threads on delete cascade,
	-- Users are blanked, never deleted, so a reference would only slow each send.
	"senderId" text not null,
	"clientId" text,
	text text,
	"attachmentId" text,
	position integer not null,
	-- Sent before the account may have changed hands, so kept from its download.
	disowned boolean not null default false,
	"createdAt" timestamptz not null,
	unique ("threadId", "createdAt"),
	unique ("senderId", "clientId", "threadId")
);
