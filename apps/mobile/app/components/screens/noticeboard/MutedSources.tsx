import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'

import { sayDay } from '@crime-watch/contract/london'
import {
	listMutedSources,
	unmuteSource
} from '@crime-watch/contract/post-sharing'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useList } from '@/hooks/useList'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

export function MutedSources({
	route
}: ScreenProps<'MutedSources'>): ReactNode {
	const { schemeId } = route.params
	const list = useList(listMutedSources, { params: { schemeId } })
	const [unmute] = useWrite(unmuteSource)
	const offline = useNeedsConnection()
	return (
		<Page title='Muted sources' scroll={false}>
			<PagedList
				list={list}
				keyOf={source => source.sourceId}
				empty={{
					icon: BellOff,
					title: 'No scheme is muted',
					hint: 'To stop another scheme’s posts, open one of them and choose Mute from its menu.'
				}}
				renderItem={({ sourceId, name, town, createdAt }) => (
					<Row
						icon={BellOff}
						title={name}
						preview={`${town} · Muted on ${sayDay(createdAt)}`}
					>
						<Button
							variant='outline'
							label='Unmute'
							spoken={`Unmute ${name}`}
							whyNot={offline}
							onPress={async () => {
								await unmute({ params: { schemeId, sourceId } })
								toast.success(
									`New posts from ${name} will arrive.`
								)
							}}
						/>
					</Row>
				)}
			/>
		</Page>
	)
}
