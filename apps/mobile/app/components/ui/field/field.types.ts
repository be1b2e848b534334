import type { FieldPath, FieldValues } from 'react-hook-form'

import type { SchemaForm } from '@/hooks/useSchemaForm'

export interface FieldProps<Values extends FieldValues, Parsed> {
	form: SchemaForm<Values, Parsed>
	name: FieldPath<Values>
	label: string
	hint?: string
}
