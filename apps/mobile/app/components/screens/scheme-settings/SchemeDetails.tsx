import type { ReactNode } from 'react'

import { createScheme, editScheme } from '@crime-watch/contract/schemes'

import { Page } from '@/components/layout/Page'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { toast } from '@/components/ui/toast'

import { useEditVersion } from '@/hooks/useEditVersion'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

import { SchemeFields } from './SchemeFields'

export function SchemeDetails({
	navigation
}: ScreenProps<'SchemeDetails'>): ReactNode {
	const { schemeId, scheme, whyNot } = useScheme()
	const [edit] = useWrite(editScheme)
	const version = useEditVersion(scheme.version)
	const { name, town, type, slug, forceArea } = scheme
	const form = useSchemaForm({
		schema: createScheme.body,
		defaults: { name, town, type, slug, forceArea },
		onSubmit: async body => {
			await edit({
				params: { schemeId },
				body: { ...body, version: version() }
			})
			toast.success('The scheme’s details are saved.')
			navigation.goBack()
		}
	})
	return (
		<Page
			title='Scheme details'
			footer={
				<SubmitButton
					form={form}
					label='Save'
					whyNot={whyNot('runScheme')}
				/>
			}
		>
			<SchemeFields
				form={form}
				slugHint='If you change this, links to your public page that use the old one stop working.'
			/>
		</Page>
	)
}
