import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'

import type { ScreenProps } from '@/navigation/navigation.types'

import { SchemeList } from './SchemeList'
import { WaysIn } from './WaysIn'

export function MySchemes({ navigation }: ScreenProps<'MySchemes'>): ReactNode {
	return (
		<Page title='My schemes' scroll={false}>
			<SchemeList
				onChosen={() => navigation.popToTop()}
				footer={<WaysIn />}
			/>
		</Page>
	)
}
