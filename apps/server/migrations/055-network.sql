create table links (
	id text not null,
	"schemeId" text not null references schemes on delete cascade,
	"otherId" text not null references schemes on delete cascade,
	asked boolean not null,
	"askedById" text not null references users,
	sends boolean not null,
	receives boolean not null,
	gallery boolean not null default false,
	"createdAt" timestamptz not null,
	"acceptedAt" timestamptz,
	primary key ("schemeId", "otherId"),
	check ("schemeId" <> "otherId")
);
create index on links (id);
create index on links ("otherId");
create index on links ("schemeId") where "acceptedAt" is null;

alter table schemes add "linkedSchemeIds" text[] not null default '{}';

create table verifications (
	"schemeId" text primary key references schemes on delete cascade,
	"vouchedById" text references users,
	"withdrawnAt" timestamptz
);
create index on verifications ("vouchedById");

create table listings (
	"schemeId" text primary key references schemes on delete cascade
);

alter table users add "schemeGrouping" text not null default 'pressing';

-- Each share over a link asks whether either scheme has closed.
create index on schemes (id) where "closedAt" is not null;
