create table meetings (
	id text primary key,
	"schemeId" text not null references schemes on delete cascade,
	"createdBy" text not null references users,
	title text not null,
	"startAt" timestamptz not null,
	"endAt" timestamptz not null check ("endAt" > "startAt"),
	place text not null,
	agenda text not null,
	"reminderMinutes" integer[] not null,
	"nextReminderAt" timestamptz,
	"cancelledAt" timestamptz,
	version integer not null default 0,
	"createdAt" timestamptz not null
);
create index on meetings ("schemeId", "startAt", id);
create index on meetings ("schemeId", "endAt");
create index on meetings ("nextReminderAt") where "nextReminderAt" is not null;
create index on meetings ("createdBy");

create table rsvps (
	"meetingId" text not null references meetings on delete cascade,
	"userId" text not null references users,
	rsvp text not null check (rsvp in ('yes', 'maybe', 'no')),
	primary key ("meetingId", "userId")
);
create index on rsvps ("userId");
