create table incidents (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"reporterId" text not null references users,
	"clientId" text,
	"occurredAt" timestamptz not null,
	venue text not null,
	"premisesId" text references premises on delete set null,
	category text not null check (category in ('theft', 'violence', 'abuse', 'drugs', 'damage', 'other')),
	description text not null,
	"galleryEntryId" text references "galleryEntries" on delete set null,
	status text not null default 'open' check (status in ('open', 'reviewing', 'closed')),
	"policeReference" text,
	"createdAt" timestamptz not null,
	unique ("reporterId", "schemeId", "clientId")
);
create index on incidents ("schemeId", "occurredAt", id);
create index on incidents ("schemeId", status, "occurredAt", id);
create index on incidents ("schemeId", category, "occurredAt", id);
create index on incidents ("premisesId", "occurredAt", id) where "premisesId" is not null;
create index on incidents ("galleryEntryId", "occurredAt", id) where "galleryEntryId" is not null;
