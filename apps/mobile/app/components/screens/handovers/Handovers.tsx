import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import type { ReactNode } from 'react'

import { listHandovers } from '@crime-watch/contract/handovers'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useMySchemes } from '@/hooks/useMySchemes'
import type { ScreenProps } from '@/navigation/navigation.types'

import { HandoverCard } from './HandoverCard'
import { WaitingRequests } from './WaitingRequests'

export function Handovers({ navigation }: ScreenProps<'Handovers'>): ReactNode {
	const list = useList(listHandovers)
	const offersFirst = [...list.items].sort(
		(a, b) => Number(b.mayAnswer) - Number(a.mayAnswer)
	)
	const { schemes } = useMySchemes()
	return (
		<Page
			title='Handovers'
			scroll={false}
			footer={
				schemes.length > 0 && (
					<Button
						label='Name a successor or cover'
						onPress={() => navigation.navigate('HandoverForm')}
					/>
				)
			}
		>
			<PagedList
				list={{ ...list, items: offersFirst }}
				layout='cards'
				keyOf={handover => handover.id}
				header={<WaitingRequests />}
				renderItem={handover => <HandoverCard handover={handover} />}
				empty={{
					icon: ArrowRightLeft,
					title: 'No handovers of your own',
					hint: 'Moving on, or going on leave? Name who takes your place, and each scheme is asked for you.'
				}}
			/>
		</Page>
	)
}
