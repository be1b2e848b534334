import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button/Button'

import { useLeave } from '../member-edit/useLeave'

export function LeaveButton(): ReactNode {
	return <Button {...useLeave()} variant='outline' />
}
