create table attachments (
	id text primary key,
	"schemeId" text references schemes on delete cascade,
	"uploadedBy" text not null references users,
	name text not null,
	mime text not null,
	"sizeBytes" integer not null,
	width integer,
	height integer,
	"itemType" text,
	"itemId" text,
	position integer not null default 0,
	"createdAt" timestamptz not null,
	check (("itemType" is null) = ("itemId" is null))
);
create index on attachments ("itemId");
create index on attachments ("schemeId");
create index on attachments ("uploadedBy");
