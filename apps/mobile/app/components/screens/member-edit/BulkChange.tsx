import UserRoundCheck from 'lucide-react-native/icons/user-round-check'
import { type ReactNode, useState } from 'react'

import {
	type BulkResult,
	type Member,
	type MemberEdit,
	type MemberFilter,
	updateMembers
} from '@crime-watch/contract/members'
import { whyNotGrant } from '@crime-watch/contract/policy'

import { ActionCard } from '@/components/ui/overlay/ActionCard'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

import { BulkPicker } from './BulkPicker'
import { BulkResults } from './BulkResults'
import { EDITS, type EditKind } from './edits.data'

interface Props {
	/** The directory's filter, so that "everyone not seen lately" is quick to tick. */
	filter: MemberFilter
	onClose: () => void
}

/** Tick people, choose a change, and see how it went for each. */
export function BulkChange({ filter, onClose }: Props): ReactNode {
	const { schemeId, holder } = useScheme()
	const confirm = useConfirm()
	const [chosen, setChosen] = useState<Member[]>([])
	const [step, setStep] = useState<
		'people' | 'change' | EditKind | BulkResult[]
	>('people')
	const who = counted(chosen.length, 'person', 'people')

	async function apply(edit: MemberEdit): Promise<void> {
		const membershipIds = chosen.map(member => member.id)
		const { items } = await callApi(updateMembers, {
			params: { schemeId },
			body: { membershipIds, edit }
		})
		setStep(items)
	}

	async function restore(): Promise<void> {
		const agreed = await confirm({
			title: `Give ${who} access again?`,
			message:
				'Suspensions are lifted, and former members come back in their old roles.',
			action: 'Restore access'
		})
		if (agreed) await apply({ status: 'active' })
	}

	if (Array.isArray(step))
		return <BulkResults chosen={chosen} results={step} onClose={onClose} />
	if (step === 'people')
		return (
			<BulkPicker
				filter={filter}
				chosen={chosen}
				onChange={setChosen}
				onNext={() => setStep('change')}
				onClose={onClose}
			/>
		)
	if (step === 'change')
		return (
			<ActionCard
				title={who}
				onClose={() => setStep('people')}
				actions={[
					chosen.some(member => member.status !== 'active') && {
						label: 'Restore access',
						icon: UserRoundCheck,
						onPress: restore
					},
					...(Object.keys(EDITS) as EditKind[]).map(kind => ({
						...EDITS[kind],
						whyNot: whyNotGrant(holder, {
							role: 'member',
							permissions: [],
							...EDITS[kind].sample
						}),
						onPress: () => setStep(kind)
					}))
				]}
			/>
		)
	const { Form } = EDITS[step]
	return <Form who={who} onApply={apply} onClose={() => setStep('people')} />
}
