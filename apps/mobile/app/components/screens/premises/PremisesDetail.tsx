import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import type { ReactNode } from 'react'
import { Linking } from 'react-native'

import { getPremises, looksAfterStaff } from '@crime-watch/contract/premises'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { PremisesOwner } from '../scheme-organisations/PremisesOwner'
import { PremisesMenu } from './PremisesMenu'
import { PremisesStaff } from './PremisesStaff'
import { dialLink, fullAddress } from './describe-premises'

export function PremisesDetail({
	navigation,
	route: {
		params: { schemeId, premisesId }
	}
}: ScreenProps<'PremisesDetail'>): ReactNode {
	const { holder, may } = useScheme()
	const read = useRead(getPremises, { params: { schemeId, premisesId } })
	const { data } = read
	return (
		<Page
			title={data?.name ?? 'Premises'}
			actions={
				data &&
				may('manageMembers') && (
					<PremisesMenu premises={data} staff={data.staff} />
				)
			}
			footer={
				data &&
				looksAfterStaff(holder, data) && (
					<Button
						label='Invite staff'
						icon={UserRoundPlus}
						onPress={() =>
							navigation.navigate('Invite', {
								schemeId,
								premisesId
							})
						}
					/>
				)
			}
		>
			<Loaded read={read}>
				{premises => {
					const address = fullAddress(premises)
					const { phone } = premises
					return (
						<>
							{!!(address || phone) && (
								<Card rows>
									{!!address && (
										<Row
											icon={MapPin}
											title={address}
											preview='Address'
										/>
									)}
									{!!phone && (
										<Row
											icon={Phone}
											title={phone}
											preview='Call the premises'
											onPress={() =>
												Linking.openURL(dialLink(phone))
											}
										/>
									)}
								</Card>
							)}
							<PremisesStaff
								premises={premises}
								staff={premises.staff}
							/>
							<PremisesOwner premisesId={premisesId} />
						</>
					)
				}}
			</Loaded>
		</Page>
	)
}
