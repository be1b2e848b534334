import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { startHandover } from '@crime-watch/contract/handovers'
import { londonDay, shift } from '@crime-watch/contract/london'
import { listColleagues } from '@crime-watch/contract/organisations'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { Detail } from '@/components/ui/Detail'
import { Loaded } from '@/components/ui/Loaded'
import { PersonName } from '@/components/ui/PersonName'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateField } from '@/components/ui/field/DateField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { TickListField } from '@/components/ui/field/TickListField'

import { useMySchemes } from '@/hooks/useMySchemes'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { skip, useRead } from '@/hooks/useRead'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { optionsFrom } from '@/utils/options'

const KINDS = optionsFrom(
	{ handover: 'Hand over for good', cover: 'Temporary cover' },
	{
		handover: 'For someone who is moving on.',
		cover: 'For leave. Both have access until it ends.'
	}
)

export function HandoverForm({
	navigation,
	route
}: ScreenProps<'HandoverForm'>): ReactNode {
	const { organisationId, leaverId } = route.params ?? {}
	const own = useMySchemes().schemes
	const read = useRead(
		listColleagues,
		organisationId
			? { params: { organisationId }, query: { userId: leaverId } }
			: skip
	)
	const [start] = useWrite(startHandover)
	const offline = useNeedsConnection()
	const form = useSchemaForm({
		schema: startHandover.body,
		defaults: {
			kind: 'handover',
			leaverId,
			successorEmail: '',
			schemeIds: [],
			endsOn: null
		},
		onSubmit: async body => {
			await start({ body })
			navigation.popTo('Handovers')
		}
	})
	const cover = useWatch({ control: form.control, name: 'kind' }) === 'cover'
	const schemes = organisationId
		? (read.data?.items[0]?.schemes ?? [])
		: own
				.filter(
					({ barrier }) =>
						!barrier ||
						barrier === 'agreement' ||
						barrier === 'two_step'
				)
				.map(({ scheme, membership }) => ({
					...scheme,
					role: membership.role
				}))

	return (
		<Page
			title='Successor or cover'
			footer={
				<SubmitButton
					form={form}
					label={cover ? 'Arrange cover' : 'Start the handover'}
					whyNot={offline}
				/>
			}
		>
			{!!organisationId && (
				<Loaded read={read}>
					{({ items: [colleague] }) => (
						<Detail
							label='For'
							value={
								colleague && (
									<PersonName person={colleague.person} />
								)
							}
						/>
					)}
				</Loaded>
			)}
			<ChoiceField
				form={form}
				name='kind'
				label='What is needed'
				options={KINDS}
			/>
			<TextField
				form={form}
				name='successorEmail'
				label='Who takes over'
				hint='The email address of their Crime Watch account. They get the same role and permissions as each scheme approves, and no private chats.'
				kind='otherEmail'
			/>
			<DateField
				form={form}
				name='endsOn'
				label={cover ? 'Cover ends on' : 'The leaver’s access ends on'}
				hint={
					cover
						? 'It ends as this day begins.'
						: 'It ends as this day begins, whatever the schemes answer. Today means at once.'
				}
				earliest={londonDay(shift(new Date(), { days: cover ? 1 : 0 }))}
			/>
			<TickListField
				form={form}
				name='schemeIds'
				label='Schemes'
				tickAll
				options={schemes.map(({ id, name, town, role }) => ({
					value: id,
					label: name,
					hint: `${ROLE_LABELS[role]} · ${town}`
				}))}
			/>
		</Page>
	)
}
