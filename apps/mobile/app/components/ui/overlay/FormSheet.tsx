import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import type { SchemaForm } from '@/hooks/useSchemaForm'

import { SubmitButton } from '../field/SubmitButton'
import { Sheet } from './Sheet'

interface Props<Values extends FieldValues, Parsed> {
	title: string
	form: SchemaForm<Values, Parsed>
	/** The verb on the button. */
	action: string
	destructive?: boolean
	onClose: () => void
	children: ReactNode
}

/** A short form that needs a connection to be sent. */
export function FormSheet<Values extends FieldValues, Parsed>({
	title,
	form,
	action,
	destructive,
	onClose,
	children
}: Props<Values, Parsed>): ReactNode {
	const whyNotOffline = useNeedsConnection()
	return (
		<Sheet
			title={title}
			onClose={onClose}
			mayClose={form.mayLeave}
			footer={
				<SubmitButton
					form={form}
					label={action}
					variant={destructive ? 'destructive' : 'filled'}
					whyNot={whyNotOffline}
				/>
			}
		>
			{children}
		</Sheet>
	)
}
