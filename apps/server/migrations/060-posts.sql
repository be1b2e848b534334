create table posts (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"authorId" text not null references users,
	"clientId" text,
	title text not null,
	body text not null,
	priority text not null check (priority in ('normal', 'urgent')),
	audience text not null check (audience in ('scheme', 'linked', 'all')),
	pinned boolean not null default false,
	"editedAt" timestamptz,
	"createdAt" timestamptz not null,
	unique ("authorId", "schemeId", "clientId")
);
create index on posts ("schemeId", "createdAt", id);
