import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share-2'
import { type ReactNode, useState } from 'react'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { type Saveable, useSaveFile } from '@/hooks/useSaveFile'

import { ActionCard } from '../overlay/ActionCard'
import { Button, type ButtonProps } from './Button'

interface Props extends Omit<ButtonProps, 'onPress' | 'whyNot'> {
	/** Heads the choice between sharing and saving. */
	title: string
	file: Saveable
}

/** Fetches a file from the server, to share or to save. */
export function FileButton({ title, file, ...button }: Props): ReactNode {
	const whyNot = useNeedsConnection()
	const { save, share } = useSaveFile()
	const [choosing, setChoosing] = useState(false)
	return (
		<>
			<Button
				{...button}
				whyNot={whyNot}
				onPress={() => setChoosing(true)}
			/>
			{choosing && (
				<ActionCard
					title={title}
					onClose={() => setChoosing(false)}
					actions={[
						{
							label: 'Share',
							icon: Share,
							onPress: () => share(file)
						},
						{
							label: 'Save to downloads',
							icon: Download,
							onPress: () => save(file)
						}
					]}
				/>
			)}
		</>
	)
}
