import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

export interface PictureProps {
	uri: string
	/** Leave it out where something beside the picture names it. */
	label?: string
	fit?: 'cover' | 'contain'
}

/** Fills its parent. Left to itself, expo-image would keep a copy on the disk. */
export function Picture({
	uri,
	label = '',
	fit = 'cover'
}: PictureProps): ReactNode {
	return (
		<Image
			source={{ uri }}
			cachePolicy='none'
			contentFit={fit}
			accessible={!!label}
			accessibilityLabel={label}
			style={StyleSheet.absoluteFill}
		/>
	)
}
