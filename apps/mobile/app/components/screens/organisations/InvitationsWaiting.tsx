import type { ReactNode } from 'react'

import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { Count } from '@/components/ui/Count'

import { useRead } from '@/hooks/useRead'

export function InvitationsWaiting(): ReactNode {
	const count = useRead(listMyOrganisations).data?.invitations.length
	return !!count && <Count count={count} />
}
