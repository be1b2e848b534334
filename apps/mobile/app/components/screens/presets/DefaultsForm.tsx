import type { ReactNode } from 'react'
import { z } from 'zod'

import { setRoleDefaults } from '@crime-watch/contract/presets'
import { type RoleDefaults, aRole } from '@crime-watch/contract/roles'
import { permissions } from '@crime-watch/contract/roles'

import { TickListField } from '@/components/ui/field/TickListField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

import { PERMISSION_OPTIONS } from '../members/describe-member'

interface Props {
	role: keyof RoleDefaults
	defaults: RoleDefaults
	onClose: () => void
}

export function DefaultsForm({ role, defaults, onClose }: Props): ReactNode {
	const { schemeId } = useScheme()
	const form = useSchemaForm({
		schema: z.object({ chosen: permissions }),
		defaults: { chosen: defaults[role] },
		async onSubmit({ chosen }) {
			await callApi(setRoleDefaults, {
				params: { schemeId },
				body: { [role]: chosen }
			})
			onClose()
		}
	})
	return (
		<FormSheet
			title={`What ${aRole(role)} starts with`}
			form={form}
			action='Save'
			onClose={onClose}
		>
			<TickListField
				form={form}
				name='chosen'
				label='Permissions'
				hint='People who have joined or been invited already keep what they have.'
				options={PERMISSION_OPTIONS}
			/>
		</FormSheet>
	)
}
