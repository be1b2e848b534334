import IdCard from 'lucide-react-native/icons/id-card'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { type ReactNode, useState } from 'react'

import { sendVerification } from '@crime-watch/contract/auth'
import {
	BADGE_LIMITS,
	type MyBadge,
	badgeKindFor,
	domainOf,
	getMyBadge,
	sayOfficer
} from '@crime-watch/contract/badges'
import { sayDay } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useRead } from '@/hooks/useRead'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

import { OfficerSheet } from './OfficerSheet'

function sayStanding({ badge, expiresAt }: MyBadge, email: string): string {
	if (expiresAt)
		return badge
			? `Lasts until ${sayDay(expiresAt)}.`
			: `Your badge ran out on ${sayDay(expiresAt)}.`
	const kind = badgeKindFor(domainOf(email))
	if (!kind)
		return 'A badge needs a police, council or company email address.'
	return kind === 'business'
		? 'Join your business and prove its address for a badge.'
		: `Your address can earn a ${kind} badge.`
}

export function BadgeCard(): ReactNode {
	const me = useMe()
	const stack = useStack()
	const read = useRead(getMyBadge)
	const [sendCode] = useWrite(sendVerification)
	const [editing, setEditing] = useState(false)

	async function prove(): Promise<void> {
		await sendCode()
		stack.navigate('VerifyEmail')
	}

	return (
		<Loaded read={read}>
			{mine => (
				<>
					<Card rows>
						<Row
							avatar={<PersonAvatar person={me} />}
							title={me.displayName}
							badge={mine.badge}
							preview={sayStanding(mine, me.email)}
						/>
						{!!badgeKindFor(domainOf(me.email)) && (
							<Row
								icon={MailCheck}
								title={
									mine.expiresAt
										? 'Renew your badge'
										: 'Prove your address'
								}
								preview={`Enter six digits from an email. Proof lasts ${BADGE_LIMITS.proofDays} days.`}
								onPress={prove}
							/>
						)}
						{mine.badge?.kind === 'police' && (
							<Row
								icon={IdCard}
								title='Rank, collar number and team'
								preview={
									(mine.officer &&
										sayOfficer(mine.officer)) ||
									'Not given.'
								}
								onPress={() => setEditing(true)}
							/>
						)}
					</Card>
					{editing && (
						<OfficerSheet
							officer={mine.officer}
							onClose={() => setEditing(false)}
						/>
					)}
				</>
			)}
		</Loaded>
	)
}
