import type { ReactNode } from 'react'
import { View } from 'react-native'

import { GALLERY_LIMITS, type OpenedEntry } from '@crime-watch/contract/gallery'
import { sayDay, shift } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { Notice } from '@/components/ui/Notice'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { AttachmentList } from '@/components/ui/attachments/AttachmentList'

import { EntryTags } from '../gallery/EntryTags'
import { EVERY_PREMISES, statusToday } from '../gallery/describe-entry'

const { pendingDays, photoDays } = GALLERY_LIMITS

/** Its words are given to Detail as parts, which cannot be selected and copied. */
export function EntryBody({ entry }: { entry: OpenedEntry }): ReactNode {
	const { name, alias, venues, banStart, banEnd, author, approver, source } =
		entry
	const status = statusToday(entry)
	return (
		<>
			{status === 'pending' && (
				<Notice title='Waiting for approval'>
					{`Only its author and the approvers can see this. Unless it is approved, it is erased after ${sayDay(shift(entry.createdAt, { days: pendingDays }))}.`}
				</Notice>
			)}
			{status === 'expired' && (
				<Notice title='This entry has expired'>
					{`It no longer applies. Photos are deleted ${photoDays} days after an entry expires.`}
				</Notice>
			)}
			{source && (
				<Notice title={`Shared by ${source.name}`}>
					{`Received on ${sayDay(entry.createdAt)}, to read only. Do not pass it on.${entry.kind === 'ban' ? ' The ban is theirs, and does not cover this scheme’s premises.' : ''}`}
				</Notice>
			)}
			<Card>
				<AttachmentList
					attachments={entry.photos}
					title={name}
					photoSize={
						entry.photos.length === 1 ? 'h-64 w-56' : 'h-44 w-36'
					}
					noSaving
					keepOffline
				/>
				<View>
					<Heading variant='title'>{name}</Heading>
					{!!alias && <Text tone='quiet'>Known as “{alias}”</Text>}
				</View>
				<EntryTags entry={entry} />
				{entry.kind === 'interest' && (
					<Text variant='small' tone='quiet'>
						This entry is not a ban.
					</Text>
				)}
				<Detail label='Reason' value={<Text>{entry.reason}</Text>} />
				{entry.kind === 'ban' && (
					<Detail
						label='Banned from'
						value={
							<Text>
								{venues.join('\n') ||
									(source
										? `Every premises in ${source.name}`
										: EVERY_PREMISES)}
							</Text>
						}
					/>
				)}
				<View className='flex-row flex-wrap gap-x-8 gap-y-3'>
					<Detail label='First day' value={sayDay(banStart)} />
					<Detail
						label='Last day'
						value={banEnd ? sayDay(banEnd) : 'No end date'}
					/>
				</View>
			</Card>
			{author && (
				<Card>
					<Detail
						label={`Added on ${sayDay(entry.createdAt)} by`}
						value={<PersonName person={author} variant='body' />}
					/>
					{approver && approver.id !== author.id && (
						<Detail
							label='Approved by'
							value={
								<PersonName person={approver} variant='body' />
							}
						/>
					)}
				</Card>
			)}
		</>
	)
}
