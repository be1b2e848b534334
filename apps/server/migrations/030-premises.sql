create table premises (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	name text not null,
	"nameKey" text collate "C" not null,
	address text not null default '',
	postcode text not null default '',
	phone text not null default '',
	version integer not null default 0,
	"createdAt" timestamptz not null,
	unique ("schemeId", "nameKey")
);

create table "premisesStaff" (
	"premisesId" text not null references premises on delete cascade,
	"membershipId" text not null references memberships on delete cascade,
	manager boolean not null default false,
	primary key ("premisesId", "membershipId")
);
create index on "premisesStaff" ("membershipId");
