import type { ReactNode } from 'react'

import { reportPost } from '@crime-watch/contract/post-sharing'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { toast } from '@/components/ui/toast'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

export function ReportPost({
	navigation,
	route: { params }
}: ScreenProps<'ReportPost'>): ReactNode {
	const [report] = useWrite(reportPost)
	const offline = useNeedsConnection()
	const form = useSchemaForm({
		schema: reportPost.body,
		defaults: { reason: '' },
		onSubmit: async body => {
			await report({ params, body })
			navigation.goBack()
			toast.success('The post has been reported to the operator.')
		}
	})
	return (
		<Page
			title='Report this post'
			footer={
				<SubmitButton
					form={form}
					label='Send report'
					whyNot={offline}
				/>
			}
		>
			<Notice>
				The operator, who runs this service, will see the post, your
				name and your reason, and can take the post down everywhere. The
				scheme that sent it is not told who reported it.
			</Notice>
			<TextField
				form={form}
				name='reason'
				label='What is wrong with it?'
				kind='prose'
			/>
		</Page>
	)
}
