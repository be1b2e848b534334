import { type ReactNode, useState } from 'react'

import {
	SCHEME_TYPE_LABELS,
	createScheme,
	suggestSlug
} from '@crime-watch/contract/schemes'

import { Page } from '@/components/layout/Page'
import { Text } from '@/components/ui/Text'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { optionsFrom } from '@/utils/options'

const TYPES = optionsFrom(SCHEME_TYPE_LABELS)

export function CreateScheme({
	navigation
}: ScreenProps<'CreateScheme'>): ReactNode {
	const [create] = useWrite(createScheme)
	const { choose } = useChosenScheme()
	const [ownSlug, setOwnSlug] = useState(false)
	const form = useSchemaForm({
		schema: createScheme.body,
		defaults: { name: '', town: '', slug: '' },
		onSubmit: async body => {
			const scheme = await create({ body })
			choose(scheme.id)
			navigation.popToTop()
		}
	})

	function suggest(name: string): void {
		if (!ownSlug)
			form.setValue('slug', suggestSlug(name), {
				shouldValidate: form.formState.isSubmitted
			})
	}

	return (
		<Page
			title='Create a scheme'
			footer={<SubmitButton form={form} label='Create scheme' />}
		>
			<Text tone='quiet'>
				You will be its Coordinator, and can invite members straight
				away.
			</Text>
			<TextField
				form={form}
				name='name'
				label='Scheme name'
				kind='words'
				onChangeText={suggest}
			/>
			<TextField form={form} name='town' label='Town' kind='words' />
			<ChoiceField form={form} name='type' label='Type' options={TYPES} />
			<TextField
				form={form}
				name='slug'
				label='Web address'
				hint='Ends the address of your public page. Other schemes use it to find you.'
				kind='exact'
				onChangeText={slug => setOwnSlug(slug !== '')}
				submits
			/>
		</Page>
	)
}
