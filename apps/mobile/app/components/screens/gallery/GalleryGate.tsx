import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'

import { DataNotice } from './DataNotice'
import { useGalleryVisit } from './useGalleryVisit'

/** Goes round every gallery screen. Nothing inside is fetched until the notice is accepted. */
export function GalleryGate({ children }: { children: ReactNode }): ReactNode {
	const { accepted, accept } = useGalleryVisit()
	if (accepted) return children
	return (
		<Page
			title='Gallery'
			footer={<Button label='I understand' onPress={accept} />}
		>
			<DataNotice />
		</Page>
	)
}
