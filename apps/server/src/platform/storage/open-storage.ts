import { join } from 'node:path'

import type { Config } from '#platform/config'
import { createDiskStorage } from '#platform/storage/disk-storage'
import { createS3Storage } from '#platform/storage/s3-storage'
import type { Storage } from '#platform/storage/storage'

export function openStorage(config: Config): Storage {
	return config.s3
		? createS3Storage(config.s3)
		: createDiskStorage(join(config.dataDir, 'files'))
}
