import type { ReactNode } from 'react'

import { getAgreement } from '@crime-watch/contract/agreements'

import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'

import { AcceptRules } from '../../scheme-rules/AcceptRules'
import { RulesText } from '../../scheme-rules/RulesText'

export function RulesToAccept({ schemeId }: { schemeId: string }): ReactNode {
	const read = useRead(getAgreement, { params: { schemeId } })
	return (
		<Loaded read={read}>
			{({ agreement }) =>
				agreement && (
					<>
						<RulesText agreement={agreement} />
						<AcceptRules inPlace version={agreement.version} />
					</>
				)
			}
		</Loaded>
	)
}
