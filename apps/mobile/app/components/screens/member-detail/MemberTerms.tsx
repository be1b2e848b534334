import type { ReactNode } from 'react'

import { sayEnd } from '@crime-watch/contract/member-rules'
import type { Member } from '@crime-watch/contract/members'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import type { EditKind } from '../member-edit/edits.data'
import type { MemberActions } from '../member-edit/useMemberActions'

interface Props {
	member: Member
	actions: MemberActions
}

/** Role, preset and end date, each opening its sheet or saying why it cannot. */
export function MemberTerms({ member, actions }: Props): ReactNode {
	const { role, title, endsAt, status, suspendedUntil } = member
	const locked = actions.whyNot(member, {})
	const rows: [EditKind, string, string][] = [
		['role', 'Role', ROLE_LABELS[role]],
		['preset', 'Preset', title ?? 'None'],
		['endDate', 'Access ends', endsAt ? sayEnd(endsAt) : 'No end date']
	]
	if (status === 'suspended' && !member.awaitingApproval)
		rows.unshift([
			'suspend',
			'Suspended until',
			suspendedUntil ? sayEnd(suspendedUntil) : 'Someone lifts it'
		])

	return (
		<Section title='Membership' hint={locked ?? undefined}>
			<Card rows>
				{rows.map(([kind, label, value]) => {
					const { icon, whyNot, onPress } = actions.edit(member, kind)
					return (
						<Row
							key={kind}
							icon={icon}
							title={label}
							preview={
								whyNot && !locked
									? `${value}. Only a Coordinator can change this.`
									: value
							}
							onPress={whyNot ? undefined : onPress}
						/>
					)
				})}
			</Card>
		</Section>
	)
}
