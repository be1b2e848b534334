import { useState } from 'react'

import {
	type SchemeGrouping,
	getSchemeGrouping,
	setSchemeGrouping
} from '@crime-watch/contract/my-schemes'

import { toast } from '@/components/ui/toast'

import { useOnline } from '@/hooks/useOnline'
import { skip, useRead } from '@/hooks/useRead'
import { callApi } from '@/services/api/call-api.service'

/** The grouping kept with the account. One picked offline lasts while the list is open. */
export function useGrouping(
	offered: boolean
): [SchemeGrouping, (grouping: SchemeGrouping) => void] {
	const saved = useRead(getSchemeGrouping, offered ? {} : skip)
	const online = useOnline()
	const [picked, setPicked] = useState<SchemeGrouping | null>(null)

	async function save(grouping: SchemeGrouping): Promise<void> {
		await callApi(setSchemeGrouping, { body: { grouping } })
		await saved.refresh()
		setPicked(latest => (latest === grouping ? null : latest))
	}

	function regroup(grouping: SchemeGrouping): void {
		setPicked(grouping)
		if (online) save(grouping).catch(toast.error)
	}

	const grouping = offered ? (picked ?? saved.data?.grouping) : null
	return [grouping ?? 'pressing', regroup]
}
