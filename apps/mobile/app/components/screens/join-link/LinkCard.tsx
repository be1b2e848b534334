import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { QrCode } from '@/components/ui/QrCode'
import { Text } from '@/components/ui/Text'
import { CopyButtons } from '@/components/ui/button/CopyButtons'

import { useScheme } from '@/hooks/useScheme'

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
			<CopyButtons
				what='link'
				text={url}
				message={`Ask to join ${scheme.name} on Crime Watch: ${url}`}
			/>
		</Card>
	)
}
