import Printer from 'lucide-react-native/icons/printer'
import type { ReactNode } from 'react'

import {
	getJoinLink,
	printPoster,
	replaceJoinLink,
	setJoinLink
} from '@crime-watch/contract/joining'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { SwitchRow } from '@/components/ui/list/SwitchRow'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useRead } from '@/hooks/useRead'
import { useSaveFile } from '@/hooks/useSaveFile'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import { callApi } from '@/services/api/call-api.service'

import { LinkCard } from './LinkCard'

export function JoinLink(): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const params = { schemeId }
	const read = useRead(getJoinLink, { params })
	const [set] = useWrite(setJoinLink)
	const confirm = useConfirm()
	const { save } = useSaveFile()

	async function replace(): Promise<void> {
		const sure = await confirm({
			title: 'Replace the link?',
			message:
				'The old link and every poster that shows it will stop working. Requests already made are kept.',
			action: 'Replace',
			destructive: true
		})
		if (!sure) return
		await callApi(replaceJoinLink, { params })
		toast.success('The link has been replaced.')
	}

	const savePoster = (): Promise<void> =>
		save({
			name: 'joining-poster.pdf',
			mime: 'application/pdf',
			content: () => callApi(printPoster, { params })
		})

	return (
		<Page
			title='Join link'
			footer={
				!!read.data?.url && (
					<Button
						label='Print a poster'
						icon={Printer}
						onPress={savePoster}
					/>
				)
			}
		>
			<Text tone='quiet'>
				No email list? Put one link in your WhatsApp group or on a
				poster. Nobody sees inside the scheme until you approve them.
			</Text>
			<Loaded read={read}>
				{({ url, onHomepage }) => (
					<>
						<Card rows>
							<SwitchRow
								label='Take requests by link'
								hint='Anyone who has the link can ask to join.'
								value={!!url}
								onChange={enabled =>
									set({ params, body: { enabled } })
								}
							/>
							{!!url && (
								<SwitchRow
									label='Show it on the homepage'
									hint='Adds “Ask to join” while your public page is published.'
									whyNot={whyNot('runScheme')}
									value={onHomepage}
									onChange={shown =>
										set({
											params,
											body: { onHomepage: shown }
										})
									}
								/>
							)}
						</Card>
						{!!url && (
							<>
								<LinkCard url={url} />
								<Button
									label='Replace the link'
									variant='outline'
									onPress={replace}
								/>
							</>
						)}
					</>
				)}
			</Loaded>
		</Page>
	)
}
