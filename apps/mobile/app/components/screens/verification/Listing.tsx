import type { ReactNode } from 'react'

import {
	VERIFY_BEFORE_LISTING,
	getListing,
	setListing
} from '@crime-watch/contract/directory'

import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

export function Listing(): ReactNode {
	const { schemeId, scheme, may, whyNot } = useScheme()
	const params = { schemeId }
	const stack = useStack()
	const offline = useNeedsConnection()
	const read = useRead(getListing, { params })
	const [list, { busy }] = useWrite(setListing)
	const refusal = scheme.verified
		? whyNot('runScheme')
		: VERIFY_BEFORE_LISTING
	return (
		<Section title='Directory'>
			<Loaded read={read}>
				{({ listed }) => (
					<>
						<Card rows>
							<SwitchRow
								label='List this scheme'
								hint='Anyone with an account can see its name, type, town, force area and web address, and ask to join. You approve each request.'
								value={listed}
								disabled={busy}
								whyNot={refusal ?? offline}
								onChange={on =>
									list({ params, body: { listed: on } })
								}
							/>
						</Card>
						{listed && !scheme.forceArea && may('runScheme') && (
							<Notice
								action={{
									label: 'Set the force area',
									onPress: () =>
										stack.navigate('SchemeDetails', params)
								}}
							>
								Officers look for schemes by police force area,
								and this one has none.
							</Notice>
						)}
					</>
				)}
			</Loaded>
		</Section>
	)
}
