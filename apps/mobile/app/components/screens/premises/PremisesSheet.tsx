import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'

import { type Premises, listPremises } from '@crime-watch/contract/premises'

import { Button } from '@/components/ui/button/Button'
import { Sheet } from '@/components/ui/overlay/Sheet'
import { toast } from '@/components/ui/toast'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'

import { PremisesForm } from './PremisesForm'
import { PremisesRow } from './PremisesRow'
import { PremisesSearch } from './PremisesSearch'

interface Props {
	title: string
	/** Only the premises that the viewer manages. */
	managed?: boolean
	/** Offers to add a missing one, to those who may. */
	mayAdd?: boolean
	/** A failure of the promise that this returns is toasted. */
	onChoose: (premises: Premises) => unknown
	onClose: () => void
}

/** Picks one of the scheme's premises and closes. */
export function PremisesSheet({
	title,
	managed,
	mayAdd,
	onChoose,
	onClose
}: Props): ReactNode {
	const { schemeId, may } = useScheme()
	const [q, setQ] = useState('')
	const [adding, setAdding] = useState(false)
	const list = useList(listPremises, {
		params: { schemeId },
		query: { q, managed: managed || undefined }
	})

	async function choose(premises: Premises): Promise<void> {
		await onChoose(premises)
		onClose()
	}

	if (adding)
		return (
			<PremisesForm
				onClose={() => setAdding(false)}
				onSaved={premises => choose(premises).catch(toast.error)}
			/>
		)
	return (
		<Sheet
			title={title}
			scroll={false}
			onClose={onClose}
			footer={
				mayAdd &&
				may('manageMembers') && (
					<Button
						label='Add new premises'
						variant='outline'
						icon={Plus}
						onPress={() => setAdding(true)}
					/>
				)
			}
		>
			<PremisesSearch
				list={list}
				search={q}
				onSearch={setQ}
				renderItem={premises => (
					<PremisesRow
						premises={premises}
						onPress={() => choose(premises)}
					/>
				)}
			/>
		</Sheet>
	)
}
