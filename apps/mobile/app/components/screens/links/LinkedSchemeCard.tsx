import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Link, acceptLink, endLink } from '@crime-watch/contract/links'
import { sayPlace } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { PersonName } from '@/components/ui/PersonName'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

import { TYPE_ICONS } from '../my-schemes/type-icons.data'
import { DirectionSwitches } from './DirectionSwitches'
import { GallerySwitch } from './GallerySwitch'

const ENDINGS = {
	incoming: {
		action: 'Decline',
		question: 'Decline the request from',
		message: 'Nothing has been shared.'
	},
	outgoing: {
		action: 'Cancel the request',
		question: 'Cancel your request to',
		message: 'Nothing has been shared.'
	},
	active: {
		action: 'End the link',
		question: 'End the link with',
		message:
			'Everything shared either way is withdrawn. Linking again will not bring it back.'
	}
}

export function LinkedSchemeCard({ link }: { link: Link }): ReactNode {
	const { may } = useScheme()
	const confirm = useConfirm()
	const offline = useNeedsConnection()
	const { other, status, askedBy } = link
	const params = { schemeId: link.schemeId, linkId: link.id }
	const { action, question, message } = ENDINGS[status]

	async function end(): Promise<void> {
		const title = `${question} ${other.name}?`
		const cancel = 'Keep it'
		if (
			await confirm({ title, message, action, cancel, destructive: true })
		)
			await callApi(endLink, { params })
	}

	async function accept(): Promise<void> {
		await callApi(acceptLink, { params, body: {} })
		toast.success(`You are now linked with ${other.name}.`)
	}

	return (
		<Card rows>
			<Row
				icon={TYPE_ICONS[other.type]}
				title={other.name}
				preview={`${sayPlace(other)} · ${other.slug}`}
				tags={
					<>
						{status === 'incoming' && (
							<Tag tone='danger' label='Asks to link' />
						)}
						{status === 'outgoing' && (
							<Tag tone='info' label='Awaiting their answer' />
						)}
						{other.verified ? (
							<Tag
								tone='success'
								icon={BadgeCheck}
								label='Verified'
							/>
						) : (
							<Tag tone='warning' label='Not verified' />
						)}
						{link.otherClosed && (
							<Tag tone='warning' label='Closed' />
						)}
					</>
				}
				actions={[
					may('runScheme') &&
						status !== 'incoming' && {
							label: action,
							icon: Unlink,
							destructive: true,
							whyNot: offline,
							onPress: end
						}
				]}
			/>
			<DirectionSwitches link={link} />
			{status === 'active' && <GallerySwitch link={link} />}
			{askedBy && (
				<View className='gap-3 p-gutter'>
					<View className='flex-row flex-wrap items-center gap-x-1'>
						<Text variant='small' tone='quiet'>
							Asked by
						</Text>
						<PersonName person={askedBy} variant='label' />
					</View>
					{!other.verified && (
						<Text variant='small' tone='quiet'>
							Anyone can start a scheme under any name. Accept
							only if you know who runs this one.
						</Text>
					)}
					<View className='flex-row flex-wrap gap-2'>
						<Button
							label='Decline'
							spoken={`Decline ${other.name}`}
							variant='quiet'
							className='grow'
							disabled={!!offline}
							onPress={end}
						/>
						<Button
							label='Accept'
							spoken={`Accept ${other.name}`}
							variant='outline'
							className='grow'
							disabled={!!offline}
							onPress={accept}
						/>
					</View>
				</View>
			)}
		</Card>
	)
}
