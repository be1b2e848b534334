create table "galleryShares" (
	id text primary key,
	"entryId" text not null references "galleryEntries" on delete cascade,
	"fromId" text not null references schemes on delete cascade,
	"toId" text not null references schemes on delete cascade,
	reason text not null,
	"sharedBy" text not null references users,
	opens integer not null default 0,
	ending text check (ending in ('withdrawn', 'expired', 'removed', 'link')),
	"createdAt" timestamptz not null
);
create unique index on "galleryShares" ("toId", "entryId") where ending is null;
create index on "galleryShares" ("entryId");
create index on "galleryShares" ("fromId");
create index on "galleryShares" ("toId");
create index on "galleryShares" ("sharedBy");
