-- One row. Instances that share this database must share one secret.
create table installation (
	single boolean primary key default true check (single),
	"secretDigest" text not null
);
