import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'

import { exportMyArchive, getDeletion } from '@crime-watch/contract/erasure'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useRead } from '@/hooks/useRead'
import { useSaveFile } from '@/hooks/useSaveFile'
import { useWrite } from '@/hooks/useWrite'

import { AskForDeletion } from './AskForDeletion'
import { DeletionProgress } from './DeletionProgress'

export function MyData(): ReactNode {
	const deletion = useRead(getDeletion)
	const [fetchData] = useWrite(exportMyArchive)
	const { save } = useSaveFile()

	return (
		<Page title='Your data'>
			<Section title='Take a copy'>
				<Text>
					One zip file holds your account, your memberships, what you
					have written and uploaded, and a record of what you have
					done. Gallery and incident photos are never included.
				</Text>
				<Button
					label='Download my data'
					variant='outline'
					icon={Download}
					onPress={() =>
						save({
							name: 'crime-watch-my-data.zip',
							mime: 'application/zip',
							content: () => fetchData()
						})
					}
				/>
			</Section>
			<Section title='Delete your account'>
				<Loaded read={deletion}>
					{({ requestedAt, schemes }) =>
						requestedAt ? (
							<DeletionProgress
								requestedAt={requestedAt}
								schemes={schemes}
							/>
						) : (
							<AskForDeletion atOnce={schemes.length === 0} />
						)
					}
				</Loaded>
			</Section>
		</Page>
	)
}
