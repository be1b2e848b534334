-- What Reports filters by: the first word of an action decides its type.
alter table activity add column "actionType" text not null generated always as (
	case split_part(action, '.', 1)
		when 'post' then 'post'
		when 'comment' then 'post'
		when 'thread' then 'chat'
		when 'message' then 'chat'
		when 'gallery' then 'gallery'
		when 'incident' then 'incident'
		when 'meeting' then 'meeting'
		when 'vote' then 'vote'
		when 'ballot' then 'ballot'
		when 'file' then 'file'
		when 'attachment' then 'upload'
		when 'member' then 'member'
		when 'members' then 'member'
		when 'preset' then 'member'
		when 'review' then 'member'
		when 'deletion' then 'member'
		when 'handover' then 'member'
		when 'invite' then 'invite'
		when 'join_link' then 'invite'
		when 'join_request' then 'invite'
		when 'premises' then 'premises'
		when 'link' then 'link'
		when 'homepage' then 'homepage'
		when 'report' then 'report'
		else 'scheme'
	end
) stored;
create index on activity ("schemeId", "actionType", at, id);
create index on activity ("actorId", "schemeId", "actionType", at, id);
