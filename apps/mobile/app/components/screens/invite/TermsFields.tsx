import type { ReactNode } from 'react'
import type { FieldValues, Path } from 'react-hook-form'

import { londonDay, shift } from '@crime-watch/contract/london'

import { DateField } from '@/components/ui/field/DateField'
import { TextField } from '@/components/ui/field/TextField'

import type { SchemaForm } from '@/hooks/useSchemaForm'

interface Props<Values extends FieldValues, Parsed> {
	form: SchemaForm<Values, Parsed>
	/** The names of the two fields. */
	endsAt: Path<Values>
	note: Path<Values>
}

export function TermsFields<Values extends FieldValues, Parsed>({
	form,
	endsAt,
	note
}: Props<Values, Parsed>): ReactNode {
	return (
		<>
			<DateField
				form={form}
				name={endsAt}
				label='Access ends on (optional)'
				hint='For seasonal staff, or an officer’s posting.'
				earliest={londonDay(shift(new Date(), { days: 1 }))}
			/>
			<TextField
				form={form}
				name={note}
				label='Personal note (optional)'
				hint='They read this in the email and in the app.'
				kind='prose'
			/>
		</>
	)
}
