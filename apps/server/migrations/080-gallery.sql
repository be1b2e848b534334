create table "galleryEntries" (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	kind text not null check (kind in ('ban', 'interest')),
	name text not null,
	alias text,
	"searchKey" text collate "C" not null,
	reason text not null,
	venues text[] not null,
	"venueKeys" text[] not null,
	"banStart" date not null,
	"banEnd" date,
	status text not null check (status in ('pending', 'active', 'expired', 'removed')),
	"createdBy" text not null references users,
	"approvedBy" text references users,
	version integer not null default 0,
	"createdAt" timestamptz not null
);
create index on "galleryEntries" ("schemeId", "createdAt", id);
create index on "galleryEntries" ("schemeId", "createdAt", id) where status = 'pending';
-- A search across schemes reads every name, and needs nothing beyond this index.
create index on "galleryEntries" ("schemeId") include (id, status, "banEnd", "createdBy", "searchKey");
create index on "galleryEntries" ("banEnd") where status = 'active';
create index on "galleryEntries" ("createdBy");
