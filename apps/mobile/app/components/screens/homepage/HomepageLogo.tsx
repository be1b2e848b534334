import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Picture } from '@/components/ui/attachments/Picture'
import { RemoteImage } from '@/components/ui/attachments/RemoteImage'

import { findPicked } from '@/services/files/picked.service'
import { dataUri } from '@/utils/data-uri'

const FRAME = 'h-24 w-24 overflow-hidden rounded-lg bg-page'

export function HomepageLogo({ id }: { id: string }): ReactNode {
	const picked = findPicked(id)
	return picked ? (
		<View className={FRAME}>
			<Picture uri={dataUri(picked.bytes)} label='Logo' fit='contain' />
		</View>
	) : (
		<RemoteImage
			image={{ id }}
			label='Logo'
			fit='contain'
			className={FRAME}
		/>
	)
}
