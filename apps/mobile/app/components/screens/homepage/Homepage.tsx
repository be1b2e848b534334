import { openBrowserAsync } from 'expo-web-browser'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Globe from 'lucide-react-native/icons/globe'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'

import { getHomepage, saveHomepage } from '@crime-watch/contract/homepage'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { MoreButton } from '@/components/ui/button/MoreButton'
import { toast } from '@/components/ui/toast'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

import { HomepagePreview } from './HomepagePreview'

export function Homepage({ navigation }: ScreenProps<'Homepage'>): ReactNode {
	const { schemeId, may } = useScheme()
	const params = { schemeId }
	const read = useRead(getHomepage, { params })
	const [save] = useWrite(saveHomepage)
	const editor = may('runScheme')
	const { version = 0, published = false } = read.data ?? {}
	const editable = editor && version > 0
	const edit = (): void => navigation.navigate('HomepageForm', params)

	async function setPublished(live: boolean): Promise<void> {
		await save({ params, body: { published: live, version } })
		toast.success(
			live ? 'The page is now public.' : 'The page has been taken down.'
		)
	}

	return (
		<Page
			title='Homepage'
			actions={
				editable &&
				published && (
					<MoreButton
						title='Homepage'
						actions={[
							{
								label: 'Take the page down',
								icon: EyeOff,
								destructive: true,
								onPress: () => setPublished(false)
							}
						]}
					/>
				)
			}
			footer={
				editable && (
					<>
						{!published && (
							<Button
								label='Publish'
								icon={Globe}
								onPress={() => setPublished(true)}
							/>
						)}
						<Button
							label='Edit the page'
							icon={Pencil}
							variant={published ? 'filled' : 'outline'}
							onPress={edit}
						/>
					</>
				)
			}
		>
			<Loaded read={read}>
				{page =>
					page.version === 0 ? (
						<EmptyState
							icon={Globe}
							title='No public page yet'
							hint={
								editor
									? 'Tell the public who you are and how to reach you.'
									: 'A Coordinator can publish one.'
							}
							action={
								editor
									? { label: 'Write the page', onPress: edit }
									: undefined
							}
						/>
					) : (
						<>
							{page.published ? (
								<Notice
									tone='success'
									icon={Globe}
									title='Anyone can read this page'
									action={{
										label: 'Open in the browser',
										onPress: () =>
											openBrowserAsync(page.url)
									}}
								>
									{page.url}
								</Notice>
							) : (
								<Notice title='Draft'>
									Only Coordinators can see this until it is
									published.
								</Notice>
							)}
							<HomepagePreview
								page={page}
								logoId={page.logo?.id}
							/>
							{editor && !page.joinUrl && (
								<Notice
									action={{
										label: 'Set up the join link',
										onPress: () =>
											navigation.navigate(
												'JoinLink',
												params
											)
									}}
								>
									To give the page an “Ask to join” button,
									show your join link on it.
								</Notice>
							)}
						</>
					)
				}
			</Loaded>
		</Page>
	)
}
