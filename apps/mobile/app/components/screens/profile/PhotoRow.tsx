import Camera from 'lucide-react-native/icons/camera'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'

import { updateProfile } from '@crime-watch/contract/account'

import { Row } from '@/components/ui/list/Row'
import { ActionCard } from '@/components/ui/overlay/ActionCard'
import { toast } from '@/components/ui/toast'

import { useMe } from '@/hooks/useMe'
import { usePickFiles } from '@/hooks/usePickFiles'
import { useWrite } from '@/hooks/useWrite'
import { uploadPicked } from '@/services/files/upload.service'
import { rememberUser } from '@/services/session/session.service'

export function PhotoRow(): ReactNode {
	const me = useMe()
	const [save] = useWrite(updateProfile)
	const [choosing, setChoosing] = useState(false)
	const [saving, setSaving] = useState(false)

	async function setPhoto(photoId: string | null): Promise<void> {
		setSaving(true)
		try {
			const body = await uploadPicked({ photoId }, null)
			await rememberUser(await save({ body }))
			toast.success(
				photoId
					? 'Your photo is saved.'
					: 'Your photo has been removed.'
			)
		} finally {
			setSaving(false)
		}
	}

	const { actions, picking } = usePickFiles({
		imagesOnly: true,
		onPicked: ([file]) => setPhoto(file.id)
	})

	return (
		<>
			<Row
				icon={Camera}
				title={me.photoId ? 'Change photo' : 'Add a photo'}
				preview={
					saving || picking
						? 'Saving…'
						: 'Seen only by members of your schemes.'
				}
				onPress={() => setChoosing(true)}
			/>
			{choosing && (
				<ActionCard
					title='Your photo'
					actions={[
						...actions,
						!!me.photoId && {
							label: 'Remove photo',
							icon: Trash,
							destructive: true,
							onPress: () => setPhoto(null)
						}
					]}
					onClose={() => setChoosing(false)}
				/>
			)}
		</>
	)
}
