import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Homepage, NOT_FOR_REPORTS } from '@crime-watch/contract/homepage'
import { sayPlace } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'

import { useScheme } from '@/hooks/useScheme'
import { findPicked } from '@/services/files/picked.service'
import { dataUri } from '@/utils/data-uri'

import { LogoPlate } from './LogoPlate'
import { SavedLogo } from './SavedLogo'

interface Props {
	page: Partial<
		Pick<
			Homepage,
			'headline' | 'about' | 'contactLine' | 'notices' | 'joinUrl'
		>
	>
	/** An attachment's id, or that of a picture just picked. */
	logoId?: string
}

/** What a visitor to the public page sees. */
export function HomepagePreview({ page, logoId }: Props): ReactNode {
	const { scheme } = useScheme()
	const notices = page.notices?.filter(notice => notice.trim()) ?? []
	const picked = logoId && findPicked(logoId)
	return (
		<View className='overflow-hidden rounded-lg border border-line'>
			<View className='bg-bar px-gutter py-3'>
				<Text variant='strong' tone='onAction'>
					Crime Watch
				</Text>
			</View>
			<View className='gap-3 p-gutter'>
				{picked ? (
					<LogoPlate uri={dataUri(picked.bytes)} />
				) : (
					!!logoId && <SavedLogo id={logoId} />
				)}
				<View>
					<Text variant='title'>{scheme.name}</Text>
					<Text tone='quiet'>{sayPlace(scheme)}</Text>
				</View>
				{!!page.headline && (
					<Text variant='heading'>{page.headline}</Text>
				)}
				{!!page.about && <Text>{page.about}</Text>}
				{!!page.joinUrl && (
					<View className='items-center rounded-md bg-action p-3'>
						<Text variant='strong' tone='onAction'>
							Ask to join
						</Text>
					</View>
				)}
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
				<View className='border-t border-rule pt-3'>
					<Text tone='quiet'>{NOT_FOR_REPORTS}</Text>
				</View>
			</View>
		</View>
	)
}
