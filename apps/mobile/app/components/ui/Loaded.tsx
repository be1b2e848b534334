import type { ReactNode } from 'react'

import type { Read } from '@/hooks/useRead'

import { LoadFailure } from './LoadFailure'
import { Spinner } from './Spinner'

interface Props<Data> {
	read: Read<Data>
	children: (data: Data) => ReactNode
}

/** Draws a read's data, or else why there is none yet. */
export function Loaded<Data>({ read, children }: Props<Data>): ReactNode {
	if (read.data !== undefined) return children(read.data)
	if (read.error)
		return <LoadFailure error={read.error} onRetry={read.refresh} />
	return <Spinner />
}
