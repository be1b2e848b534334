create table organisations (
	id text primary key,
	kind text not null check (kind in ('force', 'council', 'business')),
	name text not null,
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
