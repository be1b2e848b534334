import type { ReactNode } from 'react'

import { getPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useLastKnown } from '@/hooks/useLastKnown'
import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { EditPostForm } from './EditPostForm'

export function EditPost({
	route: { params }
}: ScreenProps<'EditPost'>): ReactNode {
	const read = useRead(getPost, { params })
	// A take-down meanwhile must not take what is being typed with it.
	const post = useLastKnown(read.data ?? null)
	if (post) return <EditPostForm post={post} />
	return (
		<Page title='Edit post'>
			<Loaded read={read}>{() => null}</Loaded>
		</Page>
	)
}
