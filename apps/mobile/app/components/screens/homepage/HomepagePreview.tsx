import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Homepage } from '@crime-watch/contract/homepage'
import { sayPlace } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'

import { useScheme } from '@/hooks/useScheme'

import { HomepageLogo } from './HomepageLogo'

interface Props {
	page: Partial<
		Pick<Homepage, 'headline' | 'about' | 'contactLine' | 'notices'>
	>
	/** An attachment's id, or that of a picture just picked. */
	logoId?: string
}

/** What a visitor to the public page sees. */
export function HomepagePreview({ page, logoId }: Props): ReactNode {
	const { scheme } = useScheme()
	const notices = page.notices?.filter(notice => notice.trim()) ?? []
	return (
		<View className='overflow-hidden rounded-lg border border-line'>
			<View className='bg-bar px-gutter py-3'>
				<Text variant='strong' tone='onAction'>
					Crime Watch
				</Text>
			</View>
			<View className='gap-3 p-gutter'>
				{!!logoId && <HomepageLogo id={logoId} />}
				<View>
					<Text variant='title'>{scheme.name}</Text>
					<Text tone='quiet'>{sayPlace(scheme)}</Text>
				</View>
				{!!page.headline && (
					<Text variant='heading'>{page.headline}</Text>
				)}
				{!!page.about && <Text>{page.about}</Text>}
				{notices.length > 0 && <Text variant='heading'>Notices</Text>}
				{notices.map((notice, index) => (
					<Card key={index}>
						<Text>{notice}</Text>
					</Card>
				))}
				{!!page.contactLine && (
					<>
						<Text variant='heading'>Contact</Text>
						<Text>{page.contactLine}</Text>
					</>
				)}
			</View>
		</View>
	)
}
