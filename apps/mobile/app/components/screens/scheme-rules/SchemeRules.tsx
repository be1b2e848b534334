import Pencil from 'lucide-react-native/icons/pencil'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import {
	type Agreement,
	getAgreement,
	withdrawAgreement
} from '@crime-watch/contract/agreements'
import { sayDay } from '@crime-watch/contract/london'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { MoreButton } from '@/components/ui/button/MoreButton'

import { useConfirm } from '@/hooks/useConfirm'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

import { AcceptRules } from './AcceptRules'
import { AcceptancesRow } from './AcceptancesRow'
import { RulesText } from './RulesText'

export function SchemeRules({
	navigation
}: ScreenProps<'SchemeRules'>): ReactNode {
	const { schemeId, barrier, may } = useScheme()
	const read = useRead(getAgreement, { params: { schemeId } })
	const [withdraw] = useWrite(withdrawAgreement)
	const confirm = useConfirm()
	const runsScheme = !barrier && may('runScheme')
	const editable = runsScheme && !!read.data?.agreement
	const write = (): void => navigation.navigate('RulesForm', { schemeId })

	async function takeDown(): Promise<void> {
		const agreed = await confirm({
			title: 'Withdraw the rules?',
			message:
				'Members will then see everything, the gallery included, without agreeing to anything.',
			action: 'Withdraw',
			destructive: true
		})
		if (agreed) await withdraw({ params: { schemeId } })
	}

	const published = (agreement: Agreement): ReactNode => (
		<>
			{barrier === 'agreement' && (
				<Notice title='Please read and accept'>
					The scheme opens as soon as you accept, at the end of this
					page.
				</Notice>
			)}
			{!!agreement.acceptedAt && (
				<Notice tone='success'>
					You accepted these on {sayDay(agreement.acceptedAt)}.
					{!!agreement.lapsesAt &&
						` You will be asked again on ${sayDay(agreement.lapsesAt)}.`}
				</Notice>
			)}
			{!barrier && may('manageMembers') && <AcceptancesRow />}
			<RulesText agreement={agreement} />
			{barrier === 'agreement' && (
				<AcceptRules version={agreement.version} />
			)}
		</>
	)

	return (
		<Page
			title='Scheme rules'
			actions={
				editable && (
					<MoreButton
						title='Scheme rules'
						actions={[
							{
								label: 'Withdraw the rules',
								icon: Trash,
								destructive: true,
								onPress: takeDown
							}
						]}
					/>
				)
			}
			footer={
				editable && (
					<Button
						label='Edit the rules'
						icon={Pencil}
						onPress={write}
					/>
				)
			}
		>
			<Loaded read={read}>
				{({ agreement }) =>
					agreement ? (
						published(agreement)
					) : (
						<EmptyState
							icon={ScrollText}
							title='No rules yet'
							hint={
								runsScheme
									? 'Have members agree how they will handle what is shared, before they see any of it. There is a starter text to adapt.'
									: 'A Coordinator can publish rules for members to accept.'
							}
							action={
								runsScheme
									? {
											label: 'Write the rules',
											onPress: write
										}
									: undefined
							}
						/>
					)
				}
			</Loaded>
		</Page>
	)
}
