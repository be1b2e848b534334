create table agreements (
	"schemeId" text not null references schemes on delete cascade,
	version integer not null,
	text text not null,
	"publishedAt" timestamptz not null,
	primary key ("schemeId", version)
);

create table acceptances (
	"membershipId" text not null references memberships on delete cascade,
	version integer not null,
	"acceptedAt" timestamptz not null,
	"renewalAsked" boolean not null default false
);
create index on acceptances ("membershipId", "acceptedAt");
