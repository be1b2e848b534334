import type { ReactNode } from 'react'

import {
	type Agreement,
	publishAgreement
} from '@crime-watch/contract/agreements'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useEditVersion } from '@/hooks/useEditVersion'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

import { starterRules } from './starter-rules.data'

export function RulesEditor({
	agreement
}: {
	agreement: Agreement | null
}): ReactNode {
	const { schemeId, scheme, whyNot } = useScheme()
	const stack = useStack()
	const confirm = useConfirm()
	const [publish] = useWrite(publishAgreement)
	const version = useEditVersion(agreement?.version ?? 0)
	const form = useSchemaForm({
		schema: publishAgreement.body,
		defaults: {
			text: agreement?.text ?? starterRules(scheme.name),
			renewMonths: agreement?.renewMonths ?? null
		},
		onSubmit: async body => {
			await publish({
				params: { schemeId },
				body: { ...body, version: version() }
			})
			toast.success('The rules are published.')
			stack.goBack()
		}
	})

	async function askThenPublish(): Promise<void> {
		if (!(await form.trigger())) return
		const agreed =
			form.getValues('text').trim() === agreement?.text ||
			(await confirm({
				title: agreement
					? 'Publish a new version?'
					: 'Publish these rules?',
				message:
					'Everyone else will be told, and will see nothing of the scheme until they accept. Publishing counts as your own acceptance.',
				action: 'Publish now'
			}))
		if (agreed) await form.submit()
	}

	return (
		<Page
			title={agreement ? 'Edit the rules' : 'Write the rules'}
			footer={
				<SubmitButton
					form={{ ...form, submit: askThenPublish }}
					label='Publish'
					whyNot={whyNot('runScheme')}
				/>
			}
		>
			{!agreement && (
				<Notice>
					This is a starter text, not legal advice. Change it to suit
					your scheme and its data sharing agreement.
				</Notice>
			)}
			<TextField
				form={form}
				name='text'
				label='Rules'
				hint='Any change to the words makes a new version, which everyone must accept.'
				kind='prose'
				className='min-h-96'
			/>
			<TextField
				form={form}
				name='renewMonths'
				label='Months until members accept again (optional)'
				hint='Such as 12. Left empty, they accept again only when the words change.'
				kind='number'
			/>
		</Page>
	)
}
