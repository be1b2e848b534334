import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { CopyButtons } from '@/components/ui/button/CopyButtons'

import { useConfirm } from '@/hooks/useConfirm'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSaveFile } from '@/hooks/useSaveFile'

interface Props {
	codes: string[]
	onKept: () => void
}

export function RecoveryCodes({ codes, onKept }: Props): ReactNode {
	const confirm = useConfirm()
	const { save } = useSaveFile()
	const text = ['Crime Watch recovery codes', ...codes].join('\n')

	useLeaveGuard(true, () =>
		confirm({
			title: 'Have you kept your codes?',
			message: 'They cannot be shown again.',
			action: 'Leave',
			cancel: 'Stay'
		})
	)

	return (
		<Page
			title='Recovery codes'
			footer={<Button label='I have kept them' onPress={onKept} />}
		>
			<Notice tone='warning' title='You will see these only once'>
				If you lose your phone, each code signs you in one time. Keep
				them somewhere else, such as on paper or in a password manager.
			</Notice>
			<Card>
				<View className='flex-row flex-wrap justify-center gap-x-4 gap-y-3'>
					{codes.map(code => (
						<Text
							key={code}
							testID='recovery-code'
							variant='strong'
							selectable
							className='min-w-[45%] text-center tracking-wider'
						>
							{code}
						</Text>
					))}
				</View>
			</Card>
			<CopyButtons what='codes' text={text}>
				<Button
					label='Save as a file'
					variant='quiet'
					icon={Download}
					onPress={() =>
						save({
							name: 'Crime Watch recovery codes.txt',
							mime: 'text/plain',
							content: () => text
						})
					}
				/>
			</CopyButtons>
		</Page>
	)
}
