import type { ReactNode } from 'react'

import { type Member, updateMember } from '@crime-watch/contract/members'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { callApi } from '@/services/api/call-api.service'
import { toggled } from '@/utils/options'

import type { MemberActions } from '../member-edit/useMemberActions'
import { PERMISSION_OPTIONS } from '../members/describe-member'

interface Props {
	member: Member
	actions: MemberActions
}

export function MemberPermissions({ member, actions }: Props): ReactNode {
	const { schemeId, id: membershipId, permissions } = member
	const locked =
		member.role === 'coordinator'
			? 'A Coordinator always holds every permission.'
			: actions.whyNot(member, {})
	return (
		<Section
			title='Permissions'
			hint={
				locked ??
				'Every member can already read, post, chat, vote and report incidents.'
			}
		>
			<Card rows>
				{PERMISSION_OPTIONS.map(({ value, label, hint }) => (
					<SwitchRow
						key={value}
						label={label}
						hint={hint}
						value={permissions.includes(value)}
						disabled={!!locked}
						whyNot={
							locked
								? null
								: actions.whyNot(member, {
										permissions: toggled(permissions, value)
									})
						}
						// One permission at a time, so that another manager's switch is not undone.
						onChange={on =>
							callApi(updateMember, {
								params: { schemeId, membershipId },
								body: { [on ? 'give' : 'take']: [value] }
							})
						}
					/>
				))}
			</Card>
		</Section>
	)
}
