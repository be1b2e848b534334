import { Image } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

const HEIGHT = 80

/** As on the public page: a logo keeps its shape, on white so that dark lettering shows in the dark. */
export function LogoPlate({ uri }: { uri?: string }): ReactNode {
	const [width, setWidth] = useState(HEIGHT)
	return (
		<View className='max-w-full self-start rounded-lg bg-on-action p-2'>
			<Image
				source={uri}
				cachePolicy='none'
				contentFit='contain'
				accessibilityLabel='Logo'
				style={{ width, maxWidth: '100%', height: HEIGHT }}
				onLoad={({ source }) =>
					setWidth((HEIGHT * source.width) / source.height)
				}
			/>
		</View>
	)
}
