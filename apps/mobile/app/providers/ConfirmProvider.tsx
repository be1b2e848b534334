import {
	type PropsWithChildren,
	type ReactNode,
	useCallback,
	useState
} from 'react'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Dialog } from '@/components/ui/overlay/Dialog'

import { type Confirm, ConfirmContext, type Question } from '@/hooks/useConfirm'

interface Asked extends Question {
	resolve: (agreed: boolean) => void
}

/** Each screen has its own, so that no question outlives a lock or sign-out. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
	const [asked, setAsked] = useState<Asked | null>(null)
	const confirm = useCallback<Confirm>(
		question => new Promise(resolve => setAsked({ ...question, resolve })),
		[]
	)

	function answer(agreed: boolean): void {
		asked?.resolve(agreed)
		setAsked(null)
	}

	return (
		<ConfirmContext value={confirm}>
			{children}
			{asked && (
				<Dialog title={asked.title} onClose={() => answer(false)}>
					{!!asked.message && (
						<Text tone='quiet' className='mb-2'>
							{asked.message}
						</Text>
					)}
					<Button
						label={asked.action}
						variant={asked.destructive ? 'destructive' : 'filled'}
						onPress={() => answer(true)}
					/>
					<Button
						label={asked.cancel ?? 'Cancel'}
						variant='outline'
						onPress={() => answer(false)}
					/>
				</Dialog>
			)}
		</ConfirmContext>
	)
}
