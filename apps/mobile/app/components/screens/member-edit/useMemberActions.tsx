import Ban from 'lucide-react-native/icons/ban'
import UserRoundCheck from 'lucide-react-native/icons/user-round-check'
import { type ReactNode, useState } from 'react'

import type { Terms } from '@crime-watch/contract/member-rules'
import {
	type Member,
	type MemberEdit,
	getMember,
	listMemberHistory,
	updateMember
} from '@crime-watch/contract/members'
import { aRole } from '@crime-watch/contract/roles'

import type { Action, Actions } from '@/components/ui/overlay/ActionCard'
import { toast } from '@/components/ui/toast'

import { type Question, useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { asApiError } from '@/services/api/api-error'
import { callApi } from '@/services/api/call-api.service'

import { EDITS, type EditKind } from './edits.data'
import { useLeave } from './useLeave'
import { whyNotChangeMember } from './why-not'

export interface MemberActions {
	/** Why the viewer cannot make this change now, or null. */
	whyNot: (member: Member, edit: Partial<Terms>) => string | null
	/** Opens the sheet for one kind of change. */
	edit: (member: Member, kind: EditKind) => Action
	/** Lifts a suspension, approves an account or reinstates. */
	restore: (member: Member) => Action
	actionsFor: (member: Member) => Actions
	/** Draw this once on the screen. */
	sheet: ReactNode
}

function askToRestore({
	displayName,
	status,
	role,
	awaitingApproval
}: Member): Question {
	if (status === 'removed')
		return {
			title: `Reinstate ${displayName}?`,
			message: `They come back as ${aRole(role)} and can see the gallery again.`,
			action: 'Reinstate'
		}
	return awaitingApproval
		? {
				title: `Is this still ${displayName}?`,
				message:
					'Check with them in person or by phone that they reset their own password.',
				action: 'Approve'
			}
		: {
				title: `Give ${displayName} access again?`,
				message: 'They will be told, and can see the gallery again.',
				action: 'Lift suspension'
			}
}

function sayDone(
	{ displayName }: Member,
	{ status, role }: MemberEdit
): string {
	if (status === 'removed') return `${displayName} has been removed.`
	if (status === 'suspended')
		return `${displayName} is suspended and has no access.`
	return role ? `${displayName} is now ${aRole(role)}.` : 'Saved.'
}

export function useMemberActions(): MemberActions {
	const { schemeId, holder } = useScheme()
	const confirm = useConfirm()
	const leave = useLeave()
	const whyNotOffline = useNeedsConnection()
	const [editing, setEditing] = useState<{
		member: Member
		kind: EditKind
	} | null>(null)
	const paramsOf = ({
		id
	}: Member): { schemeId: string; membershipId: string } => ({
		schemeId,
		membershipId: id
	})

	function whyNot(member: Member, change: Partial<Terms>): string | null {
		return whyNotChangeMember(holder, member, change) ?? whyNotOffline
	}

	function edit(member: Member, kind: EditKind): Action {
		return {
			...EDITS[kind],
			whyNot: whyNot(member, EDITS[kind].sample),
			onPress: () => setEditing({ member, kind })
		}
	}

	function restore(member: Member): Action {
		const question = askToRestore(member)
		return {
			label: question.action,
			icon: UserRoundCheck,
			// The server cuts a former member's permissions down to what the viewer could give.
			whyNot: whyNot(member, {
				status: 'active',
				...(member.status === 'removed' && { permissions: [] })
			}),
			async onPress() {
				if (!(await confirm(question))) return
				await callApi(updateMember, {
					params: paramsOf(member),
					body: { status: 'active', version: member.version }
				})
				toast.success(`${member.displayName} has access again.`)
			}
		}
	}

	function suspendNow(member: Member): Action {
		return {
			label: 'Suspend now',
			icon: Ban,
			destructive: true,
			whyNot: whyNot(member, { status: 'suspended' }),
			// Sent with no version: someone else's edit must not hold up ending access.
			async onPress() {
				await callApi(updateMember, {
					params: paramsOf(member),
					body: { status: 'suspended' }
				})
				toast.success(sayDone(member, { status: 'suspended' }))
			}
		}
	}

	function actionsFor(member: Member): Actions {
		const { status, userId } = member
		if (status === 'invited') return []
		if (status === 'removed') return [restore(member)]
		const other = userId !== holder.userId
		return [
			other &&
				(status === 'active' ? suspendNow(member) : restore(member)),
			other && status === 'active' && edit(member, 'suspend'),
			edit(member, 'role'),
			edit(member, 'preset'),
			edit(member, 'endDate'),
			other ? edit(member, 'remove') : { ...leave, destructive: true }
		]
	}

	async function apply(
		member: Member,
		kind: EditKind,
		change: MemberEdit
	): Promise<void> {
		const params = paramsOf(member)
		try {
			await callApi(updateMember, {
				params,
				body: { ...change, version: member.version }
			})
		} catch (error) {
			if (asApiError(error).code !== 'edited_elsewhere') throw error
			// Having been told what changed, they may save over it.
			const { items } = await callApi(listMemberHistory, {
				params,
				query: { limit: 1 }
			})
			setEditing({ member: await callApi(getMember, { params }), kind })
			const news = items
				.flatMap(entry => [entry.text, ...entry.changes])
				.join('. ')
			throw new Error(
				`Not saved, because this has just changed. ${news}. Save again if you still want to.`,
				{ cause: error }
			)
		}
		setEditing(null)
		toast.success(sayDone(member, change))
	}

	function sheetFor({
		member,
		kind
	}: NonNullable<typeof editing>): ReactNode {
		const { Form } = EDITS[kind]
		return (
			<Form
				who={member.displayName}
				member={member}
				onApply={change => apply(member, kind, change)}
				onClose={() => setEditing(null)}
			/>
		)
	}

	return {
		whyNot,
		edit,
		restore,
		actionsFor,
		sheet: editing && sheetFor(editing)
	}
}
