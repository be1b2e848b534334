import Copy from 'lucide-react-native/icons/copy'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { copyText, shareOrCopy } from '@/utils/copy-text'

import { Button } from './Button'

interface Props {
	/** Names the text, as in "Copy link". */
	what: string
	text: string
	/** Adds a button that sends this through the share sheet. */
	message?: string
	/** Further buttons. */
	children?: ReactNode
}

export function CopyButtons({
	what,
	text,
	message,
	children
}: Props): ReactNode {
	const done = `${what.charAt(0).toUpperCase()}${what.slice(1)} copied.`
	return (
		<View className='max-w-full flex-row flex-wrap justify-center gap-2'>
			<Button
				label={`Copy ${what}`}
				variant='quiet'
				icon={Copy}
				onPress={() => copyText(text, done)}
			/>
			{!!message && (
				<Button
					label='Share'
					variant='quiet'
					icon={Share2}
					onPress={() => shareOrCopy(message)}
				/>
			)}
			{children}
		</View>
	)
}
