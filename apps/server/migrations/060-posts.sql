create table posts (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"authorId" text not null references users,
	"clientId" text,
	title text not null,
	body text not null,
	priority text not null check (priority in ('normal', 'urgent')),
	audience text not null check (audience in ('scheme', 'linked', 'all')),
	version integer not null default 0,
	"editedAt" timestamptz,
	"deletedAt" timestamptz,
	"createdAt" timestamptz not null,
	unique ("authorId", "clientId", "schemeId")
);
create index on posts ("schemeId", audience, "createdAt");

create table "postBoards" (
	"postId" text not null references posts on delete cascade,
	"schemeId" text not null references schemes on delete cascade,
	own boolean not null,
	pinned boolean not null default false,
	"createdAt" timestamptz not null,
	primary key ("postId", "schemeId")
);
create index on "postBoards" ("schemeId", pinned, "createdAt", "postId");
create index on "postBoards" ("schemeId", "createdAt", "postId");

create table "postReads" (
	"postId" text not null references posts on delete cascade,
	"userId" text not null references users,
	primary key ("postId", "userId")
);
create index on "postReads" ("userId");

create table comments (
	id text primary key,
	"postId" text not null,
	"schemeId" text not null,
	"authorId" text not null references users,
	"clientId" text,
	body text not null,
	"createdAt" timestamptz not null,
	foreign key ("postId", "schemeId") references "postBoards" on delete cascade,
	unique ("authorId", "postId", "schemeId", "clientId")
);
create index on comments ("postId", "schemeId", "createdAt", id);

create table "mutedSources" (
	"schemeId" text not null references schemes on delete cascade,
	"sourceId" text not null references schemes on delete cascade,
	"createdAt" timestamptz not null,
	primary key ("schemeId", "sourceId")
);
create index on "mutedSources" ("sourceId");

create table "postReports" (
	"postId" text not null references posts on delete cascade,
	"schemeId" text not null references schemes on delete cascade,
	"reportedBy" text not null references users,
	reason text not null,
	title text not null,
	body text not null,
	"createdAt" timestamptz not null,
	primary key ("postId", "schemeId")
);
