import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'

import {
	type Premises,
	type StaffMember,
	changeHands,
	deletePremises,
	leavesWithPremises,
	whyNotChangeHands,
	whyNotDelete
} from '@crime-watch/contract/premises'

import { IconButton } from '@/components/ui/button/IconButton'
import { MoreButton } from '@/components/ui/button/MoreButton'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { counted } from '@/utils/words'

import { PremisesForm } from './PremisesForm'

interface Props {
	premises: Premises
	staff: StaffMember[]
}

const MOST_NAMED = 6

function names(staff: StaffMember[]): string {
	const named = staff.slice(0, MOST_NAMED).map(one => one.person.displayName)
	const rest = staff.length - named.length
	return named.join(', ') + (rest > 0 ? ` and ${counted(rest, 'other')}` : '')
}

function consequences(staff: StaffMember[]): string {
	const leaving = staff.filter(leavesWithPremises)
	const staying = staff.filter(one => !leavesWithPremises(one))
	return [
		leaving.length > 0 && `Access ends now for ${names(leaving)}.`,
		staying.length > 0 &&
			`${names(staying)} will be detached from it but stay in the scheme.`,
		'Unused invitations to it are revoked.'
	]
		.filter(Boolean)
		.join('\n\n')
}

/** The header's actions, for those who manage members. */
export function PremisesMenu({ premises, staff }: Props): ReactNode {
	const { schemeId, holder } = useScheme()
	const stack = useStack()
	const confirm = useConfirm()
	const [sell] = useWrite(changeHands)
	const [remove] = useWrite(deletePremises)
	const [editing, setEditing] = useState(false)
	const params = { schemeId, premisesId: premises.id }

	async function recordSale(): Promise<void> {
		const agreed = await confirm({
			title: `Has ${premises.name} changed hands?`,
			message: consequences(staff),
			action: 'End the old staff’s access',
			destructive: true
		})
		if (!agreed) return
		const { removed } = await sell({ params })
		toast.success(
			`Access has ended for ${counted(removed, 'person', 'people')}. You can now invite the new owner.`
		)
	}

	async function takeOffList(): Promise<void> {
		const agreed = await confirm({
			title: `Take ${premises.name} off the list?`,
			message:
				staff.length > 0
					? 'Its staff stay in the scheme. To end their access, choose “Changed hands” first.'
					: undefined,
			action: 'Take off the list',
			destructive: true
		})
		if (!agreed) return
		await remove({ params })
		stack.goBack()
	}

	return (
		<>
			<IconButton
				icon={Pencil}
				label='Edit premises'
				onPress={() => setEditing(true)}
			/>
			<MoreButton
				title={premises.name}
				actions={[
					{
						label: 'Changed hands',
						icon: ArrowLeftRight,
						destructive: true,
						whyNot: whyNotChangeHands(holder, staff),
						onPress: recordSale
					},
					{
						label: 'Take off the list',
						icon: Trash,
						destructive: true,
						whyNot: whyNotDelete(holder, staff),
						onPress: takeOffList
					}
				]}
			/>
			{editing && (
				<PremisesForm
					premises={premises}
					onClose={() => setEditing(false)}
				/>
			)}
		</>
	)
}
