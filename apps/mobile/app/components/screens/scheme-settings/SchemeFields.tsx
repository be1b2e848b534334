import type { ReactNode } from 'react'
import type { z } from 'zod'

import { listForces } from '@crime-watch/contract/forces'
import {
	SCHEME_TYPE_LABELS,
	type createScheme
} from '@crime-watch/contract/schemes'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { TextField } from '@/components/ui/field/TextField'

import { useRead } from '@/hooks/useRead'
import type { SchemaForm } from '@/hooks/useSchemaForm'
import { optionsFrom } from '@/utils/options'

const TYPES = optionsFrom(SCHEME_TYPE_LABELS)

type Details = typeof createScheme.body

interface Props {
	form: SchemaForm<z.input<Details>, z.output<Details>>
	slugHint: string
	onChangeName?: (name: string) => void
	onChangeSlug?: (slug: string) => void
	/** Follows the choice of type. */
	children?: ReactNode
}

/** The details asked for both when a scheme is created and when it is edited. */
export function SchemeFields({
	form,
	slugHint,
	onChangeName,
	onChangeSlug,
	children
}: Props): ReactNode {
	const forces = useRead(listForces).data?.items
	return (
		<>
			<TextField
				form={form}
				name='name'
				label='Scheme name'
				kind='words'
				onChangeText={onChangeName}
			/>
			<TextField form={form} name='town' label='Town' kind='words' />
			<ChoiceField form={form} name='type' label='Type' options={TYPES} />
			{children}
			<TextField
				form={form}
				name='slug'
				label='Web address'
				hint={slugHint}
				kind='exact'
				onChangeText={onChangeSlug}
				submits
			/>
			{forces && (
				<ChoiceField
					dropDown
					form={form}
					name='forceArea'
					label='Police force area (optional)'
					hint='Helps officers and neighbouring schemes to find you.'
					none='Not set'
					options={forces.map(({ id, name }) => ({
						value: id,
						label: name
					}))}
				/>
			)}
		</>
	)
}
