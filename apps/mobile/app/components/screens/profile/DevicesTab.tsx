import LogOut from 'lucide-react-native/icons/log-out'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'

import {
	type SignedInDevice,
	endOtherSignIns,
	endSignIn,
	listSignIns
} from '@crime-watch/contract/account'
import { sayDay, sayDayAndTime } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useRead } from '@/hooks/useRead'
import { useWrite } from '@/hooks/useWrite'

function describeUse({
	current,
	createdAt,
	lastSeenAt
}: SignedInDevice): string {
	return current
		? `Signed in ${sayDay(createdAt)}`
		: `Last used ${sayDayAndTime(lastSeenAt)}`
}

export function DevicesTab(): ReactNode {
	const read = useRead(listSignIns)
	const [endOne] = useWrite(endSignIn)
	const [endOthers] = useWrite(endOtherSignIns)
	const confirm = useConfirm()
	const whyNot = useNeedsConnection()

	async function signOutDevice(sessionId: string): Promise<void> {
		await endOne({ params: { sessionId } })
		toast.success('That device is signed out.')
	}

	async function signOutOthers(): Promise<void> {
		const sure = await confirm({
			title: 'Sign out all other devices?',
			message:
				'They will get no notifications until you sign in on them again.',
			action: 'Sign them out',
			destructive: true
		})
		if (!sure) return
		await endOthers()
		toast.success('Only this device is signed in now.')
	}

	return (
		<Section
			title='Signed-in devices'
			hint='If you do not recognise one, sign it out and change your password.'
		>
			<Loaded read={read}>
				{({ items }) => (
					<>
						<Card rows>
							{items.map(device => (
								<Row
									key={device.id}
									icon={Smartphone}
									title={
										device.deviceName || 'Unnamed device'
									}
									preview={describeUse(device)}
									tags={
										device.current && (
											<Tag
												label='This device'
												tone='success'
											/>
										)
									}
									actions={[
										!device.current && {
											label: 'Sign this device out',
											icon: LogOut,
											destructive: true,
											whyNot,
											onPress: () =>
												signOutDevice(device.id)
										}
									]}
								/>
							))}
						</Card>
						{items.length > 1 && (
							<Button
								variant='outline'
								label='Sign out all other devices'
								whyNot={whyNot}
								onPress={signOutOthers}
							/>
						)}
					</>
				)}
			</Loaded>
		</Section>
	)
}
