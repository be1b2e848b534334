import FileUp from 'lucide-react-native/icons/file-up'
import { type ReactNode, useState } from 'react'

import { LIST_TOO_LARGE } from '@crime-watch/contract/contact-lists'
import { INVITE_LIMITS } from '@crime-watch/contract/invites'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'
import { Input } from '@/components/ui/field/Input'

import { pickDocument } from '@/services/files/pick.service'
import { counted, sayError } from '@/utils/words'

import type { Reading } from './draft'
import { useDiscardGuard } from './useDiscardGuard'
import { useListReader } from './useListReader'

interface Props {
	title: string
	text: string
	onText: (text: string) => void
	onRead: (reading: Reading) => void
}

export function ListSource({ title, text, onText, onRead }: Props): ReactNode {
	const readList = useListReader()
	const [failure, setFailure] = useState<string | null>(null)
	useDiscardGuard(text.trim() !== '')

	async function read(
		source: () => Promise<string | Uint8Array | undefined>
	): Promise<void> {
		setFailure(null)
		try {
			const body = await source()
			if (body === undefined) return
			if (body.length > INVITE_LIMITS.bytes)
				throw new Error(LIST_TOO_LARGE)
			onRead(await readList(body))
		} catch (error) {
			setFailure(sayError(error))
		}
	}

	return (
		<Page
			title={title}
			footer={
				<Button
					label='Check the list'
					onPress={() => read(async () => text)}
				/>
			}
		>
			{!!failure && (
				<Notice tone='danger' title='The list was not read'>
					{failure}
				</Notice>
			)}
			<Section
				title='Paste your contacts'
				hint='An email’s “To” line, cells from a spreadsheet, or just addresses. Nothing is sent until you have checked it.'
			>
				<Input
					aria-label='Paste your contacts'
					multiline
					autoCapitalize='none'
					autoCorrect={false}
					className='max-h-64 min-h-44'
					value={text}
					onChangeText={onText}
				/>
			</Section>
			<Section
				title='Or use a file'
				hint={`CSV, text or Excel (.xlsx), with up to ${counted(INVITE_LIMITS.rows, 'row')}. Columns headed Email, Name, Role and Premises are read, in any order.`}
			>
				<Button
					label='Choose a file'
					variant='outline'
					icon={FileUp}
					onPress={() =>
						read(async () => (await pickDocument())?.bytes)
					}
				/>
			</Section>
		</Page>
	)
}
