import type { ReactNode } from 'react'

import { getHomepage } from '@crime-watch/contract/homepage'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { HomepageEditor } from './HomepageEditor'

export function HomepageForm({
	route
}: ScreenProps<'HomepageForm'>): ReactNode {
	const read = useRead(getHomepage, {
		params: { schemeId: route.params.schemeId }
	})
	if (read.data) return <HomepageEditor page={read.data} />
	return (
		<Page title='Edit the page'>
			<Loaded read={read}>{() => null}</Loaded>
		</Page>
	)
}
