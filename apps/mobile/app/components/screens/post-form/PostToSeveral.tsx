import { createId } from '@paralleldrive/cuid2'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'

import { postToSeveral } from '@crime-watch/contract/posts'
import { sayPlace } from '@crime-watch/contract/schemes'

import { Page } from '@/components/layout/Page'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { standingIn } from '@/hooks/useOptionalScheme'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { uploadPicked } from '@/services/files/upload.service'

import { SchemesField } from '../my-schemes/SchemesField'
import { PostFields } from './PostFields'
import { type Outcome, SeveralResults } from './SeveralResults'
import { BLANK_POST, priorityOptions } from './post-options'

export function PostToSeveral(): ReactNode {
	const schemes = useOpenSchemes().map(standingIn)
	const [send] = useWrite(postToSeveral)
	const offline = useNeedsConnection()
	// One for the form's life, so that trying again after a lost reply makes nothing new.
	const [clientId] = useState(createId)
	const [outcomes, setOutcomes] = useState<Outcome[] | null>(null)
	const form = useSchemaForm({
		schema: postToSeveral.body,
		defaults: { ...BLANK_POST, schemeIds: [] },
		onSubmit: async values => {
			const holder = schemes.find(one =>
				values.schemeIds.includes(one.schemeId)
			)
			const body = await uploadPicked(values, holder?.schemeId ?? null)
			const { postId, items } = await send({
				body: { ...body, clientId }
			})
			if (!postId)
				throw new Error(`It was not posted. ${items[0]?.reason}`)
			setOutcomes(items)
		}
	})
	const [priority, chosen] = useWatch({
		control: form.control,
		name: ['priority', 'schemeIds']
	})
	const urgent = priority === 'urgent'
	const noneChosen = chosen.length === 0 ? 'Tick at least one scheme.' : null
	if (outcomes) return <SeveralResults outcomes={outcomes} />

	return (
		<Page
			title='Post to several schemes'
			footer={
				<SubmitButton
					form={form}
					label='Post'
					whyNot={offline ?? noneChosen}
				/>
			}
		>
			<PostFields form={form} />
			<ChoiceField
				form={form}
				name='priority'
				label='Priority'
				options={priorityOptions(
					schemes.some(one => one.may('postUrgent'))
						? null
						: 'None of your schemes lets you mark a post as urgent.'
				)}
			/>
			<SchemesField
				form={form}
				name='schemeIds'
				label={`Schemes (${chosen.length} of ${schemes.length} ticked)`}
				hint='Each keeps its own comments, and is not told of the others.'
				options={schemes.map(({ scheme, may }) => ({
					value: scheme.id,
					label: scheme.name,
					hint:
						urgent && !may('postUrgent')
							? 'You cannot post as urgent here, so it would be refused.'
							: sayPlace(scheme)
				}))}
			/>
		</Page>
	)
}
