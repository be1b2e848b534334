import type { ReactNode } from 'react'

import { profile, updateProfile } from '@crime-watch/contract/account'

import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useMe } from '@/hooks/useMe'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { rememberUser } from '@/services/session/session.service'

export function DetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
	const { displayName, premises } = useMe()
	const [save] = useWrite(updateProfile)
	const form = useSchemaForm({
		schema: profile,
		defaults: { displayName, premises: premises ?? '' },
		onSubmit: async body => {
			await rememberUser(await save({ body }))
			toast.success('Your profile is saved.')
			onClose()
		}
	})
	return (
		<FormSheet
			title='Name and premises'
			form={form}
			action='Save'
			onClose={onClose}
		>
			<TextField
				form={form}
				name='displayName'
				label='Your name'
				kind='name'
			/>
			<TextField
				form={form}
				name='premises'
				label='Where you work'
				hint='Only a manager can attach you to a scheme’s premises.'
				kind='words'
				submits
			/>
		</FormSheet>
	)
}
