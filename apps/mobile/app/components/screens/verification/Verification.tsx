import type { ReactNode } from 'react'

import { sayDay } from '@crime-watch/contract/london'
import { getVerification } from '@crime-watch/contract/verification'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

import { GetVerified } from './GetVerified'
import { Listing } from './Listing'

export function Verification(): ReactNode {
	const { schemeId } = useScheme()
	const read = useRead(getVerification, { params: { schemeId } })
	return (
		<Page title='Verification and directory'>
			<Loaded read={read}>
				{verification => (
					<>
						{verification.verifiedAt ? (
							<Notice
								tone='success'
								title={`Verified on ${sayDay(verification.verifiedAt)}`}
							>
								This scheme can send and receive posts to all
								schemes, and be listed in the directory.
							</Notice>
						) : (
							<GetVerified verification={verification} />
						)}
						{verification.vouchedBy && (
							<Card className='gap-1'>
								<Text variant='small' tone='quiet'>
									Vouched for by
								</Text>
								<PersonName person={verification.vouchedBy} />
							</Card>
						)}
						<Listing />
					</>
				)}
			</Loaded>
		</Page>
	)
}
