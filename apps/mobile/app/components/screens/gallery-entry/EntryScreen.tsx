import type { ReactNode } from 'react'

import { openEntry } from '@crime-watch/contract/gallery'
import type { Params } from '@crime-watch/contract/route'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

import { Decision } from './Decision'
import { EntryDetail } from './EntryDetail'
import { EntryMenu } from './EntryMenu'

export function EntryScreen({
	schemeId,
	entryId
}: Params<typeof openEntry>): ReactNode {
	const stack = useStack()
	const { may } = useScheme()
	const read = useRead(openEntry, { params: { schemeId, entryId } })
	const shown = read.data
	const deciding = shown?.status === 'pending' && may('approveGallery')
	const leave = (): void => stack.goBack()
	return (
		<Page
			title='Gallery entry'
			actions={
				shown && (
					<EntryMenu
						entry={shown}
						onRemoved={deciding ? undefined : leave}
					/>
				)
			}
			footer={deciding && <Decision entry={shown} onRemoved={leave} />}
		>
			<Loaded read={read}>
				{entry => <EntryDetail entry={entry} />}
			</Loaded>
		</Page>
	)
}
