import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Unlink from 'lucide-react-native/icons/unlink'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { type Link, acceptLink, endLink } from '@crime-watch/contract/links'
import { sayPlace } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { YesOrNo } from '@/components/ui/button/YesOrNo'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

import { TYPE_ICONS } from '../my-schemes/type-icons.data'
import { DirectionSwitches } from './DirectionSwitches'
import { GallerySwitch } from './GallerySwitch'
import { LinkTags } from './LinkTags'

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

interface Props {
	link: Link
	/** Keeps its switches out of sight until it is pressed. */
	folds?: boolean
}

export function LinkedSchemeCard({ link, folds = false }: Props): ReactNode {
	// Holds the id, so that a recycled card starts folded.
	const [openFor, setOpenFor] = useState<string | null>(null)
	const open = !folds || openFor === link.id
	const toggle = (): void => setOpenFor(open ? null : link.id)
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
				preview={
					open
						? `${sayPlace(other)} · ${other.slug}`
						: sayPlace(other)
				}
				tags={<LinkTags link={link} />}
				onPress={folds ? toggle : undefined}
				actions={[
					folds && {
						label: open
							? 'Hide what is shared'
							: 'Show what is shared',
						icon: SlidersHorizontal,
						onPress: toggle
					},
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
			{open && <DirectionSwitches link={link} />}
			{open && status === 'active' && <GallerySwitch link={link} />}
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
					<YesOrNo
						yes='Accept'
						about={other.name}
						onAnswer={yes => (yes ? accept() : end())}
					/>
				</View>
			)}
		</Card>
	)
}
