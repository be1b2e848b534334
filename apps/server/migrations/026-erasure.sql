create table "deletionConfirmations" (
	"membershipId" text primary key references memberships on delete cascade,
	"confirmedAt" timestamptz not null
);
create index on users ("deletionRequestedAt") where "deletionRequestedAt" is not null;

create table "unvouchedMemberships" (
	"membershipId" text primary key references memberships on delete cascade
);
