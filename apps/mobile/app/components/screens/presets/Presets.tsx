import Plus from 'lucide-react-native/icons/plus'
import Tags from 'lucide-react-native/icons/tags'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'

import {
	type Preset,
	deletePreset,
	listPresets
} from '@crime-watch/contract/presets'
import {
	PERMISSION_WORDS,
	ROLE_LABELS,
	type RoleDefaults
} from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

import { sayPermissions } from '../members/describe-member'
import { DefaultsForm } from './DefaultsForm'
import { PresetForm } from './PresetForm'

type Open = { presetId?: string; role?: keyof RoleDefaults }

export function Presets(): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const confirm = useConfirm()
	const read = useRead(listPresets, { params: { schemeId } })
	const [open, setOpen] = useState<Open | null>(null)
	const whyNotOffline = useNeedsConnection()
	const locked = whyNot('runScheme') ?? whyNotOffline
	const close = (): void => setOpen(null)

	async function remove({ id: presetId, name }: Preset): Promise<void> {
		const agreed = await confirm({
			title: `Delete ${name}?`,
			message:
				'People who have it lose the title and keep their permissions.',
			action: 'Delete',
			destructive: true
		})
		if (agreed)
			await callApi(deletePreset, { params: { schemeId, presetId } })
	}

	return (
		<Page
			title='Presets'
			footer={
				<Button
					label='New preset'
					icon={Plus}
					whyNot={locked}
					onPress={() => setOpen({})}
				/>
			}
		>
			<Loaded read={read}>
				{({ items, roleDefaults }) => (
					<>
						{items.length === 0 ? (
							<EmptyState
								icon={Tags}
								title='No presets yet'
								hint='Name a set of permissions, such as Secretary or Door staff, and give it to someone in one step.'
							/>
						) : (
							<Card rows>
								{items.map(preset => (
									<Row
										key={preset.id}
										icon={Tags}
										title={preset.name}
										preview={counted(
											preset.holders,
											'person',
											'people'
										)}
										tags={preset.permissions.map(name => (
											<Tag
												key={name}
												label={
													PERMISSION_WORDS[name].label
												}
											/>
										))}
										onPress={
											locked
												? undefined
												: () =>
														setOpen({
															presetId: preset.id
														})
										}
										actions={[
											{
												label: 'Delete',
												icon: Trash,
												destructive: true,
												whyNot: locked,
												onPress: () => remove(preset)
											}
										]}
									/>
								))}
							</Card>
						)}
						<Section
							title='On joining'
							hint='What each role starts with when no preset is chosen. A Coordinator always holds everything.'
						>
							<Card rows>
								{(['member', 'authority'] as const).map(
									role => (
										<Row
											key={role}
											title={ROLE_LABELS[role]}
											preview={sayPermissions(
												roleDefaults[role]
											)}
											onPress={
												locked
													? undefined
													: () => setOpen({ role })
											}
										/>
									)
								)}
							</Card>
						</Section>
						{open?.role && (
							<DefaultsForm
								role={open.role}
								defaults={roleDefaults}
								onClose={close}
							/>
						)}
						{open && !open.role && (
							<PresetForm
								preset={items.find(
									item => item.id === open.presetId
								)}
								onClose={close}
							/>
						)}
					</>
				)}
			</Loaded>
		</Page>
	)
}
