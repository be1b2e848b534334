import Copy from 'lucide-react-native/icons/copy'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { QrCode } from '@/components/ui/QrCode'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useScheme } from '@/hooks/useScheme'
import { copyText, shareOrCopy } from '@/utils/copy-text'

export function LinkCard({ url }: { url: string }): ReactNode {
	const { scheme } = useScheme()
	return (
		<Card className='items-center'>
			<QrCode value={url} label='QR code of the join link' size={150} />
			<Text
				testID='join-link'
				variant='small'
				tone='quiet'
				selectable
				className='max-w-full text-center'
			>
				{url}
			</Text>
			<View className='max-w-full flex-row flex-wrap justify-center gap-2'>
				<Button
					label='Copy link'
					variant='quiet'
					icon={Copy}
					onPress={() => copyText(url, 'Link copied.')}
				/>
				<Button
					label='Share'
					variant='quiet'
					icon={Share2}
					onPress={() =>
						shareOrCopy(
							`Ask to join ${scheme.name} on Crime Watch: ${url}`
						)
					}
				/>
			</View>
		</Card>
	)
}
