import { zodResolver } from '@hookform/resolvers/zod'
import { useRef } from 'react'
import {
	type DefaultValues,
	type FieldPath,
	type FieldValues,
	type UseFormReturn,
	get,
	useForm
} from 'react-hook-form'
import type { z } from 'zod'

import { ApiError } from '@/services/api/api-error'
import { sayError } from '@/utils/words'

import { useConfirm } from './useConfirm'
import { useLeaveGuard } from './useLeaveGuard'

interface Options<Values extends FieldValues, Parsed> {
	schema: z.ZodType<Parsed, Values>
	/** Give every field on show a value, so that the server's errors find it. */
	defaults: DefaultValues<NoInfer<Values>>
	/** Whatever this throws is shown, and what was typed stays. */
	onSubmit: (values: NoInfer<Parsed>) => unknown
	/** Asks before leaving with unsaved changes. On unless set to false. */
	guard?: boolean
	/** Goes back to the defaults after a save, ready for another. */
	clear?: boolean
}

export interface SchemaForm<
	Values extends FieldValues,
	Parsed = Values
> extends UseFormReturn<Values, unknown, Parsed> {
	submit: () => Promise<void>
	/** Asks first if anything is unsaved. Pass it to a Sheet as `mayClose`. */
	mayLeave: () => Promise<boolean>
}

export function useSchemaForm<
	Values extends FieldValues,
	Parsed extends FieldValues
>({
	schema,
	defaults,
	onSubmit,
	guard = true,
	clear = false
}: Options<Values, Parsed>): SchemaForm<Values, Parsed> {
	const form = useForm<Values, unknown, Parsed>({
		resolver: zodResolver(schema),
		defaultValues: defaults
	})
	const { isDirty } = form.formState
	const confirm = useConfirm()
	const sending = useRef(false)

	function show(error: unknown): void {
		const fields = Object.entries(
			error instanceof ApiError ? error.fields : {}
		)
		const placed = fields.filter(
			([name]) => get(form.getValues(), name) !== undefined
		)
		placed.forEach(([name, message], index) =>
			form.setError(
				name as FieldPath<Values>,
				{ message },
				{ shouldFocus: index === 0 }
			)
		)
		if (placed.length === 0 || placed.length < fields.length)
			form.setError('root', { message: sayError(error) })
	}

	async function submit(): Promise<void> {
		if (sending.current) return
		sending.current = true
		let saved = false
		await form.handleSubmit(async values => {
			try {
				await onSubmit(values)
				saved = true
			} catch (error) {
				show(error)
			}
		})()
		if (saved) form.reset(clear ? defaults : form.getValues())
		sending.current = false
	}

	async function mayLeave(): Promise<boolean> {
		if (!isDirty || sending.current) return true
		return confirm({
			title: 'Discard your changes?',
			message: 'What you have entered here has not been saved.',
			action: 'Discard',
			cancel: 'Keep editing',
			destructive: true
		})
	}

	useLeaveGuard(guard && isDirty, mayLeave)

	return { ...form, submit, mayLeave }
}
