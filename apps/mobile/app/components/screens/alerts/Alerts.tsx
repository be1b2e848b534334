import Bell from 'lucide-react-native/icons/bell'
import Layers from 'lucide-react-native/icons/layers'
import { type ReactNode, useState } from 'react'

import { countAlerts, listAlerts } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { PostCard } from '@/components/screens/noticeboard/PostCard'
import { Chips } from '@/components/ui/Chips'
import { Button } from '@/components/ui/button/Button'
import { Select } from '@/components/ui/field/Select'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

const EMPTY = {
	all: { title: 'No alerts', hint: 'Posts from your schemes appear here.' },
	unread: { title: 'Nothing unread', hint: 'You have opened every post.' },
	urgent: { title: 'Nothing urgent', hint: 'Urgent posts appear here.' }
}

export function Alerts({ navigation }: ScreenProps<'Alerts'>): ReactNode {
	const schemes = useOpenSchemes()
	const names = new Map(schemes.map(({ scheme }) => [scheme.id, scheme.name]))
	const [show, setShow] = useState<keyof typeof EMPTY>('all')
	const [chosen, choose] = useState('')
	const several = schemes.length > 1
	const schemeId = several && names.has(chosen) ? chosen : ''
	const list = useList(listAlerts, {
		query: { schemeId, ...(show !== 'all' && { [show]: true }) }
	})
	const unread = useRead(countAlerts).data?.unread

	return (
		<Page
			title='Alerts'
			scroll={false}
			footer={
				several && (
					<Button
						label='Post to several schemes'
						icon={Layers}
						onPress={() => navigation.navigate('PostToSeveral')}
					/>
				)
			}
		>
			<PagedList
				list={list}
				layout='cards'
				keyOf={post => post.id}
				header={
					<>
						<Chips
							label='Show'
							value={show}
							onChange={setShow}
							options={[
								{ value: 'all', label: 'All' },
								{
									value: 'unread',
									label: 'Unread',
									count: (!schemeId && unread) || undefined
								},
								{ value: 'urgent', label: 'Urgent' }
							]}
						/>
						{several && (
							<Select
								label='Scheme'
								value={schemeId}
								onChange={choose}
								options={[
									{ value: '', label: 'All my schemes' },
									...[...names].map(([value, label]) => ({
										value,
										label
									}))
								]}
							/>
						)}
					</>
				}
				empty={{ icon: Bell, ...EMPTY[show] }}
				renderItem={post => (
					<PostCard
						post={{ ...post, pinned: false }}
						schemeName={names.get(post.viaSchemeId)}
					/>
				)}
			/>
		</Page>
	)
}
