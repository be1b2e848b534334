import Compass from 'lucide-react-native/icons/compass'
import { type ReactNode, useState } from 'react'

import {
	type ListedScheme,
	listDirectory,
	listDirectoryAreas
} from '@crime-watch/contract/directory'
import { isOfficial } from '@crime-watch/contract/people'
import {
	SCHEME_TYPE_LABELS,
	type SchemeType,
	sayPlace
} from '@crime-watch/contract/schemes'

import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Select } from '@/components/ui/field/Select'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useList } from '@/hooks/useList'
import { useMe } from '@/hooks/useMe'
import { useRead } from '@/hooks/useRead'
import { optionsFrom } from '@/utils/options'

import { TYPE_ICONS } from '../my-schemes/type-icons.data'
import { AreaOffer } from './AreaOffer'
import { AskAsMember } from './AskAsMember'
import { AskAsOfficer } from './AskAsOfficer'
import { Unlisted } from './Unlisted'
import { STATE_TAGS } from './states.data'

const ANY = '*'
const TYPES = optionsFrom({ [ANY]: 'All', ...SCHEME_TYPE_LABELS })

export function FindScheme(): ReactNode {
	const official = isOfficial(useMe().badge)
	const [q, setQ] = useState('')
	const [type, setType] = useState<SchemeType | typeof ANY>(ANY)
	const [areaId, setAreaId] = useState<string>()
	const [asking, setAsking] = useState<ListedScheme | null>(null)
	const areas = useRead(listDirectoryAreas).data?.items ?? []
	const area = areas.find(({ id, own }) => (areaId ? id === areaId : own))
	const list = useList(listDirectory, {
		query: { q, type: type === ANY ? undefined : type, forceArea: area?.id }
	})
	const stop = (): void => setAsking(null)

	return (
		<>
			<PagedList
				list={list}
				keyOf={scheme => scheme.id}
				header={
					<>
						<SearchBox
							label='Search by name or town'
							onSearch={setQ}
						/>
						<Select
							label='Force area'
							value={area?.id ?? ANY}
							onChange={setAreaId}
							options={[
								{ value: ANY, label: 'Every force area' },
								...areas.map(({ id, name }) => ({
									value: id,
									label: `${name} area`
								}))
							]}
						/>
						<Chips
							label='Type'
							options={TYPES}
							value={type}
							onChange={setType}
						/>
						{official && areas.length > 0 && !q && type === ANY && (
							<AreaOffer area={area} />
						)}
					</>
				}
				renderItem={scheme => (
					<Row
						icon={TYPE_ICONS[scheme.type]}
						title={scheme.name}
						preview={[sayPlace(scheme), !area && scheme.forceName]
							.filter(Boolean)
							.join(' · ')}
						trailing={
							scheme.state === 'none' && (
								<Text variant='label' tone='link'>
									Ask
								</Text>
							)
						}
						tags={
							scheme.state !== 'none' && (
								<Tag {...STATE_TAGS[scheme.state]} />
							)
						}
						onPress={
							scheme.state === 'none'
								? () => setAsking(scheme)
								: undefined
						}
					/>
				)}
				footer={<Unlisted />}
				empty={{
					icon: Compass,
					title: 'No listed scheme found',
					hint: 'Try fewer words or another area. Only verified schemes that choose to be are listed.'
				}}
			/>
			{asking &&
				(official ? (
					<AskAsOfficer
						title={`Ask ${asking.name}`}
						which={{ schemeIds: [asking.id] }}
						onClose={stop}
					/>
				) : (
					<AskAsMember scheme={asking} onClose={stop} />
				))}
		</>
	)
}
