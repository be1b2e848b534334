create table "emailCodes" (
	"userId" text not null references users on delete cascade,
	purpose text not null,
	email text not null,
	"sealedCode" text not null,
	guesses integer not null,
	"expiresAt" timestamptz not null,
	primary key ("userId", purpose)
);

create table "pastAddresses" (
	"userId" text not null references users on delete cascade,
	email text not null,
	until timestamptz not null,
	primary key ("userId", email)
);
