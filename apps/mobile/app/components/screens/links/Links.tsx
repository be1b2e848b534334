import Link2 from 'lucide-react-native/icons/link-2'
import { type ReactNode, useState } from 'react'

import { listLinks } from '@crime-watch/contract/links'

import { Page } from '@/components/layout/Page'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'

import { AskToLink } from './AskToLink'
import { LinkedSchemeCard } from './LinkedSchemeCard'
import { PickScheme } from './PickScheme'

export function Links(): ReactNode {
	const { schemeId, scheme, whyNot } = useScheme()
	const list = useList(listLinks, { params: { schemeId } })
	const offline = useNeedsConnection()
	const [asking, setAsking] = useState<{
		slug?: string
		name?: string
	} | null>(null)
	const stop = (): void => setAsking(null)
	return (
		<Page
			title='Linked schemes'
			scroll={false}
			footer={
				<Button
					label='Link with a scheme'
					icon={Link2}
					whyNot={whyNot('runScheme') ?? offline}
					onPress={() => setAsking({})}
				/>
			}
		>
			<PagedList
				list={list}
				layout='cards'
				keyOf={link => link.id}
				header={
					list.items.length > 0 && (
						<Text variant='small' tone='quiet'>
							A linked scheme sees only what you address to it,
							never your member list, chats or incidents.
						</Text>
					)
				}
				renderItem={link => (
					<LinkedSchemeCard
						link={link}
						folds={
							list.items.length > 1 && link.status !== 'incoming'
						}
					/>
				)}
				footer={
					<Text variant='small' tone='quiet' className='text-center'>
						A link opens no earlier posts, and nothing is passed on
						to a third scheme. This scheme’s web address is{' '}
						{scheme.slug}.
					</Text>
				}
				empty={{
					icon: Link2,
					title: 'No links yet',
					hint: 'Link with a neighbouring scheme to warn each other.'
				}}
			/>
			{asking &&
				(asking.slug === undefined ? (
					<PickScheme
						taken={[
							schemeId,
							...list.items.map(link => link.other.id)
						]}
						onPick={setAsking}
						onClose={stop}
					/>
				) : (
					<AskToLink
						slug={asking.slug}
						name={asking.name}
						onClose={stop}
					/>
				))}
		</Page>
	)
}
