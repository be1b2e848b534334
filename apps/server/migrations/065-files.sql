create table files (
	id text primary key references attachments on delete cascade,
	"schemeId" text not null references schemes on delete cascade,
	"addedBy" text not null references users,
	"createdAt" timestamptz not null
);
create index on files ("schemeId", "createdAt", id);
