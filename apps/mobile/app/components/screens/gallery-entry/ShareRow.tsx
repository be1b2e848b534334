import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type EntryShare,
	type ShareEnding,
	type shareEntry,
	withdrawShare
} from '@crime-watch/contract/gallery-sharing'
import { sayDay } from '@crime-watch/contract/london'
import type { Params } from '@crime-watch/contract/route'

import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

const ENDINGS: Record<ShareEnding, string> = {
	withdrawn: 'Withdrawn',
	expired: 'Expired',
	removed: 'Removed',
	link: 'Sharing stopped'
}

interface Props {
	params: Params<typeof shareEntry>
	share: EntryShare
}

export function ShareRow({ params, share }: Props): ReactNode {
	const { id: shareId, scheme, opens, ending } = share
	const confirm = useConfirm()
	const offline = useNeedsConnection()

	async function withdraw(): Promise<void> {
		const agreed = await confirm({
			title: `Withdraw it from ${scheme.name}?`,
			message:
				'It leaves their gallery and their incidents at once. It stays in yours.',
			action: 'Withdraw',
			destructive: true
		})
		if (!agreed) return
		await callApi(withdrawShare, { params: { ...params, shareId } })
		toast.success(`Withdrawn from ${scheme.name}.`)
	}

	return (
		<Row
			title={scheme.name}
			preview={`Shared on ${sayDay(share.createdAt)} by ${share.sharedBy.displayName}`}
			tags={
				<>
					{ending ? (
						<Tag label={ENDINGS[ending]} />
					) : (
						<Tag tone='accent' label='Shared now' />
					)}
					<Tag
						label={
							opens
								? `Opened ${counted(opens, 'time')}`
								: 'Not opened'
						}
					/>
				</>
			}
		>
			<View className='w-full gap-3'>
				<Text variant='small'>{share.reason}</Text>
				{!ending && (
					<Button
						label='Withdraw'
						spoken={`Withdraw from ${scheme.name}`}
						variant='outline'
						className='self-start'
						disabled={!!offline}
						onPress={withdraw}
					/>
				)}
			</View>
		</Row>
	)
}
