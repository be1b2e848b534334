import Compass from 'lucide-react-native/icons/compass'
import { type ReactNode, useState } from 'react'

import { listDirectory } from '@crime-watch/contract/directory'
import { sayPlace } from '@crime-watch/contract/schemes'

import { SearchBox } from '@/components/ui/SearchBox'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useList } from '@/hooks/useList'

import { TYPE_ICONS } from '../my-schemes/type-icons.data'

interface Props {
	/** The ids of schemes to leave out. */
	taken: string[]
	/** An empty slug is one still to be typed. */
	onPick: (scheme: { slug: string; name?: string }) => void
	onClose: () => void
}

export function PickScheme({ taken, onPick, onClose }: Props): ReactNode {
	const [q, setQ] = useState('')
	const list = useList(listDirectory, { query: { q } })
	return (
		<Sheet
			title='Choose a scheme'
			scroll={false}
			onClose={onClose}
			footer={
				<Button
					label='Enter a web address instead'
					variant='outline'
					onPress={() => onPick({ slug: '' })}
				/>
			}
		>
			<PagedList
				list={{
					...list,
					items: list.items.filter(({ id }) => !taken.includes(id))
				}}
				keyOf={listed => listed.id}
				header={
					<SearchBox label='Search the directory' onSearch={setQ} />
				}
				renderItem={listed => (
					<Row
						icon={TYPE_ICONS[listed.type]}
						title={listed.name}
						preview={sayPlace(listed)}
						onPress={() => onPick(listed)}
					/>
				)}
				empty={{
					icon: Compass,
					title: 'No listed scheme to link with',
					hint: 'Any scheme can be asked by its web address, which its Coordinator can give you.'
				}}
			/>
		</Sheet>
	)
}
