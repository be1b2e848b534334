import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactNode, useState } from 'react'

import type { ListedArea } from '@crime-watch/contract/directory'

import { Notice } from '@/components/ui/Notice'

import { counted } from '@/utils/words'

import { AskAsOfficer } from './AskAsOfficer'

/** Lets an officer ask every listed scheme in the area on show. */
export function AreaOffer({ area }: { area?: ListedArea }): ReactNode {
	const [asking, setAsking] = useState(false)
	if (!area)
		return (
			<Notice icon={ShieldCheck}>
				Choose a force area to ask all its schemes for access at once.
			</Notice>
		)
	return (
		<>
			{area.unasked > 1 && (
				<Notice
					icon={ShieldCheck}
					title='Do you cover this area?'
					action={{
						label: `Ask all ${area.unasked}`,
						onPress: () => setAsking(true)
					}}
				>
					You have yet to ask {counted(area.unasked, 'scheme')} here.
					Each decides for itself.
				</Notice>
			)}
			{asking && (
				<AskAsOfficer
					title={`Ask ${counted(area.unasked, 'scheme')} in the ${area.name} area`}
					which={{ forceArea: area.id }}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	)
}
