import type { ReactNode } from 'react'

import { handOverScheme } from '@crime-watch/contract/schemes'

import { Text } from '@/components/ui/Text'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { optionsFrom } from '@/utils/options'

const AFTERWARDS = optionsFrom(
	{
		member: 'Stay as a Member',
		authority: 'Stay as an Authority',
		leave: 'Leave the scheme'
	},
	{
		authority: 'For police and council officers.',
		leave: 'Your access ends at once.'
	}
)

export interface Successor {
	/** Their membership's id. */
	id: string
	displayName: string
}

interface Props {
	successor: Successor
	onClose: () => void
}

export function HandOverSheet({ successor, onClose }: Props): ReactNode {
	const { schemeId, scheme } = useScheme()
	const stack = useStack()
	const [handOver] = useWrite(handOverScheme)
	const form = useSchemaForm({
		schema: handOverScheme.body,
		defaults: { membershipId: successor.id, afterwards: 'member' },
		onSubmit: async body => {
			await handOver({ params: { schemeId }, body })
			onClose()
			stack.popToTop()
			toast.success(`${successor.displayName} now runs ${scheme.name}.`)
		}
	})
	return (
		<FormSheet
			title={`Hand over to ${successor.displayName}`}
			onClose={onClose}
			form={form}
			action='Hand over now'
		>
			<Text>
				{successor.displayName} becomes a Coordinator, with every
				permission and no end date, and you stop being one. Only a
				Coordinator can give you the role back.
			</Text>
			<ChoiceField
				form={form}
				name='afterwards'
				label='What will you do?'
				options={AFTERWARDS}
			/>
		</FormSheet>
	)
}
