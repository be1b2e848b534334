import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { FILE, visibleFiles } from './queries.ts'

export const feature: Feature = {
	endpoints,
	attachments: [
		{
			itemType: FILE,
			exported: true,
			visible: (db, scope, fileId) =>
				visibleFiles(db, scope).where('files.id', '=', fileId),
			outlivesUploader: true
		}
	]
}
