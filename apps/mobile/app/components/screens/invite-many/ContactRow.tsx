import Pencil from 'lucide-react-native/icons/pencil'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'

import { type DraftRow, OUTCOMES } from './draft'
import type { Draft } from './useDraft'

interface Props {
	row: DraftRow
	draft: Draft
	onFix: () => void
}

export function ContactRow({ row, draft, onFix }: Props): ReactNode {
	const { id, name, email, role, outcome } = row
	const settled = draft.busy || outcome === 'sent'
	const said = outcome === 'invalid' ? row.reason : row.remark
	const actions =
		outcome === 'dropped'
			? [
					{
						label: 'Put back',
						icon: Undo2,
						onPress: () => draft.change(id, { outcome: 'new' })
					}
				]
			: [
					{ label: 'Fix this row', icon: Pencil, onPress: onFix },
					{
						label: 'Drop this row',
						icon: X,
						onPress: () => draft.change(id, { outcome: 'dropped' })
					}
				]

	return (
		<Row
			title={name || email || row.premises || 'No name or address'}
			preview={[name && email, row.premises].filter(Boolean).join(' · ')}
			onPress={settled ? undefined : onFix}
			actions={settled ? undefined : actions}
			tags={
				<>
					<Tag {...OUTCOMES[outcome]} />
					{role !== 'member' && (
						<Tag
							label={ROLE_LABELS[role]}
							tone='warning'
							icon={ShieldAlert}
						/>
					)}
					<Text variant='caption' tone='quiet'>
						Line {row.line}
					</Text>
					{!!said && (
						<Text
							variant='small'
							tone={outcome === 'invalid' ? 'danger' : 'warning'}
							className='w-full'
						>
							{said}
						</Text>
					)}
				</>
			}
		/>
	)
}
