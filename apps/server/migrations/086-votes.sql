create table votes (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"createdBy" text not null references users,
	question text not null,
	options text[] not null,
	"closesAt" timestamptz not null,
	"hideResults" boolean not null,
	"closeAnnounced" boolean not null default false,
	"createdAt" timestamptz not null
);
create index on votes ("schemeId", "closesAt", id);
create index on votes ("closesAt") where not "closeAnnounced";
create index on votes ("createdBy");

create table ballots (
	"voteId" text not null references votes on delete cascade,
	"userId" text references users,
	option smallint not null check (option >= 0),
	unique ("voteId", "userId")
);
create index on ballots ("userId");
