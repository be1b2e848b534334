import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { startHandover } from '@crime-watch/contract/handovers'
import { londonDay, shift } from '@crime-watch/contract/london'
import { listColleagues } from '@crime-watch/contract/organisations'

import { Page } from '@/components/layout/Page'
import { Detail } from '@/components/ui/Detail'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { PersonName } from '@/components/ui/PersonName'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateField } from '@/components/ui/field/DateField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { skip, useRead } from '@/hooks/useRead'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { optionsFrom } from '@/utils/options'

import { SchemesField } from '../my-schemes/SchemesField'
import { useSchemesToHandOver } from './useSchemesToHandOver'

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
			await start({ body: { ...body, schemeIds: ticked } })
			navigation.popTo('Handovers')
		}
	})
	const [kind = 'handover', endsOn, schemeIds] = useWatch({
		control: form.control,
		name: ['kind', 'endsOn', 'schemeIds']
	})
	const cover = kind === 'cover'
	const colleague = read.data?.items[0]
	const whose = organisationId ? 'Their' : 'Your'
	const schemes = useSchemesToHandOver(kind, colleague)
	// A change of kind can turn off a scheme that was ticked.
	const ticked: string[] = schemes
		.filter(one => !one.whyNot && schemeIds.includes(one.value))
		.map(one => one.value)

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
					{() => (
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
				label={cover ? 'Who covers' : 'Who takes over'}
				placeholder='Their email address'
				hint='As each scheme approves, they get the same role and permissions there, and no private chats.'
				kind='otherEmail'
			/>
			<DateField
				form={form}
				name='endsOn'
				label={cover ? 'Cover ends on' : `${whose} access ends on`}
				hint={
					cover
						? 'It ends as this day begins.'
						: 'It ends as this day begins, whatever the schemes answer. Today means at once.'
				}
				earliest={londonDay(shift(new Date(), { days: cover ? 1 : 0 }))}
			/>
			{!cover && endsOn === londonDay(new Date()) && (
				<Notice tone='warning'>
					{whose} access will end at once, and calling off the
					handover will not bring it back.
				</Notice>
			)}
			{(colleague || !organisationId) && (
				<SchemesField
					form={form}
					name='schemeIds'
					label={`Schemes (${ticked.length} of ${schemes.length} ticked)`}
					options={schemes}
				/>
			)}
		</Page>
	)
}
