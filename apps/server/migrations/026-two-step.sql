create table authenticators (
	"userId" text primary key references users on delete cascade,
	"sealedKey" text not null,
	"lastStep" integer not null default 0,
	"recoveryDigests" text[] not null default '{}'
);
