import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Page } from '@/components/layout/Page'
import { Tabs } from '@/components/ui/Tabs'

import { optionsFrom } from '@/utils/options'

import { FindScheme } from './FindScheme'
import { MyRequests } from './MyRequests'

const PARTS = { find: 'Find a scheme', asked: 'Your requests' }
const TABS = optionsFrom(PARTS)

export function SchemeDirectory(): ReactNode {
	const [part, setPart] = useState<keyof typeof PARTS>('find')
	return (
		<Page title='Directory' scroll={false}>
			<View className='px-gutter pb-2'>
				<Tabs options={TABS} value={part} onChange={setPart} />
			</View>
			{part === 'find' ? <FindScheme /> : <MyRequests />}
		</Page>
	)
}
