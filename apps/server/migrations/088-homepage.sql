create table homepages (
	"schemeId" text primary key references schemes on delete cascade,
	headline text not null,
	about text not null,
	"contactLine" text not null,
	notices text[] not null,
	published boolean not null,
	version integer not null
);
