import Archive from 'lucide-react-native/icons/archive'
import Crown from 'lucide-react-native/icons/crown'
import { type ReactNode, useState } from 'react'

import { KEPT_AFTER_CLOSING_DAYS } from '@crime-watch/contract/schemes'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import { useScheme } from '@/hooks/useScheme'

import { MemberSheet } from '../premises/MemberSheet'
import { CloseSchemeSheet } from './CloseSchemeSheet'
import { HandOverSheet, type Successor } from './HandOverSheet'

/** The part of Scheme settings for a Coordinator who is moving on. */
export function Succession(): ReactNode {
	const { membership } = useScheme()
	const [step, setStep] = useState<'choose' | 'close' | Successor | null>(
		null
	)
	const stop = (): void => setStep(null)
	return (
		<Section title='Moving on'>
			<Card rows>
				<Row
					icon={Crown}
					title='Hand over'
					preview='Make someone else Coordinator and step down.'
					onPress={() => setStep('choose')}
				/>
				<Row
					avatar={<Avatar icon={Archive} tone='danger' />}
					title='Close the scheme'
					preview={`It is erased after ${KEPT_AFTER_CLOSING_DAYS} days unless reopened.`}
					onPress={() => setStep('close')}
				/>
			</Card>
			{step === 'choose' && (
				<MemberSheet
					title='Who is taking over?'
					whyNot={member =>
						member.id === membership.id ? 'This is you.' : null
					}
					onChoose={setStep}
					onClose={stop}
				/>
			)}
			{step === 'close' && <CloseSchemeSheet onClose={stop} />}
			{step && typeof step === 'object' && (
				<HandOverSheet successor={step} onClose={stop} />
			)}
		</Section>
	)
}
