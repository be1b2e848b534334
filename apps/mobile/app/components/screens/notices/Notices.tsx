import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactNode } from 'react'

import { listNotices } from '@crime-watch/contract/notices'

import { Page } from '@/components/layout/Page'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'

import { NoticeCard } from './NoticeCard'

export function Notices(): ReactNode {
	const list = useList(listNotices)
	return (
		<Page title='Notices' scroll={false}>
			<PagedList
				list={list}
				layout='cards'
				keyOf={notice => notice.id}
				empty={{
					icon: BellRing,
					title: 'No notices',
					hint: 'When your role or access in a scheme changes, you are told here.'
				}}
				renderItem={notice => <NoticeCard notice={notice} />}
			/>
		</Page>
	)
}
