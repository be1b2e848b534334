import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { MoreButton } from '@/components/ui/button/MoreButton'

import type { ScreenProps } from '@/navigation/navigation.types'

import { Entries } from './Entries'
import { SchemeList } from './SchemeList'
import { Unanswered } from './Unanswered'
import { useEntries } from './useEntries'

const TITLE = 'My schemes'

export function MySchemes({ navigation }: ScreenProps<'MySchemes'>): ReactNode {
	// Beneath thirty schemes the entries are a long way down, so the header has them too.
	const shortcuts = useEntries().map(({ title, icon, open }) => ({
		label: title,
		icon,
		onPress: open
	}))
	return (
		<Page
			title={TITLE}
			scroll={false}
			actions={<MoreButton title={TITLE} actions={shortcuts} />}
		>
			<SchemeList
				onChosen={() => navigation.popToTop()}
				header={
					<>
						<Unanswered />
						<Entries place='above' />
					</>
				}
				footer={<Entries place='beneath' />}
			/>
		</Page>
	)
}
