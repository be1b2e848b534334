import type { ReactNode } from 'react'

import { londonDay } from '@crime-watch/contract/london'
import {
	TOO_MANY_OPTIONS,
	VOTE_LIMITS,
	createVote
} from '@crime-watch/contract/votes'

import { Page } from '@/components/layout/Page'
import { DateTimeField } from '@/components/ui/field/DateTimeField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { SwitchField } from '@/components/ui/field/SwitchField'
import { TextField } from '@/components/ui/field/TextField'
import { TextListField } from '@/components/ui/field/TextListField'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

export function VoteForm({ navigation }: ScreenProps<'VoteForm'>): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const whyNotOffline = useNeedsConnection()
	const [create] = useWrite(createVote)
	const form = useSchemaForm({
		schema: createVote.body,
		defaults: {
			question: '',
			options: ['', ''],
			closesAt: '',
			hideResults: false
		},
		onSubmit: async body => {
			const { id } = await create({ params: { schemeId }, body })
			navigation.replace('VoteDetail', { schemeId, voteId: id })
		}
	})
	return (
		<Page
			title='New vote'
			footer={
				<SubmitButton
					form={form}
					label='Open the vote'
					whyNot={whyNot('openVotes') ?? whyNotOffline}
				/>
			}
		>
			<TextField
				form={form}
				name='question'
				label='Question'
				hint='A vote cannot be changed once it is open.'
				kind='prose'
				className='min-h-20'
			/>
			<TextListField
				form={form}
				name='options'
				label='Option'
				add='Add an option'
				fewest={VOTE_LIMITS.fewestOptions}
				most={VOTE_LIMITS.mostOptions}
				whyNoMore={TOO_MANY_OPTIONS}
			/>
			<DateTimeField
				form={form}
				name='closesAt'
				label='Closes'
				earliest={londonDay(new Date())}
			/>
			<SwitchField
				form={form}
				name='hideResults'
				label='Hide results until it closes'
				hint='Nobody sees the totals before then, not even you.'
			/>
		</Page>
	)
}
