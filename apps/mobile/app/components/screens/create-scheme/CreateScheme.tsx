import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'

import { createScheme, suggestSlug } from '@crime-watch/contract/schemes'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { SwitchField } from '@/components/ui/field/SwitchField'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

import { SchemeFields } from '../scheme-settings/SchemeFields'
import { ADVISERS_ONLY } from '../scheme-settings/advisers-only.data'

export function CreateScheme({
	navigation
}: ScreenProps<'CreateScheme'>): ReactNode {
	const [create] = useWrite(createScheme)
	const { choose } = useChosenScheme()
	const [ownSlug, setOwnSlug] = useState(false)
	const form = useSchemaForm({
		schema: createScheme.body,
		defaults: {
			name: '',
			town: '',
			slug: '',
			forceArea: null,
			advisersOnly: false
		},
		onSubmit: async body => {
			// The switch is on show only for a pub watch.
			const advisersOnly = body.type === 'pub' && body.advisersOnly
			const scheme = await create({ body: { ...body, advisersOnly } })
			choose(scheme.id)
			navigation.popToTop()
		}
	})
	const type = useWatch({ control: form.control, name: 'type' })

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
			<SchemeFields
				form={form}
				slugHint='Ends the address of your public page. Other schemes use it to find you.'
				onChangeName={suggest}
				onChangeSlug={slug => setOwnSlug(slug !== '')}
			>
				{type === 'pub' && (
					<>
						<Notice title='Who decides on bans?'>
							{ADVISERS_ONLY.why} You can change this later.
						</Notice>
						<SwitchField
							form={form}
							name='advisersOnly'
							label={ADVISERS_ONLY.label}
							hint={ADVISERS_ONLY.hint}
						/>
					</>
				)}
			</SchemeFields>
		</Page>
	)
}
