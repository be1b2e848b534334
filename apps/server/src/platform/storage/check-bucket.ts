import { ConfigError, type S3Config } from '#platform/config'
import type { Log } from '#platform/log'
import { createS3Storage } from '#platform/storage/s3-storage'
import { StorageRefusal } from '#platform/storage/storage'

const SETTING_AT_FAULT: Record<string, string> = {
	NoSuchBucket: 'S3_BUCKET',
	AccessDenied: 'S3_ACCESS_KEY_ID',
	InvalidAccessKeyId: 'S3_ACCESS_KEY_ID',
	SignatureDoesNotMatch: 'S3_SECRET_ACCESS_KEY',
	AuthorizationHeaderMalformed: 'S3_REGION'
}

/** A store that refuses stops the start. One that is down does not. */
export async function checkBucket(config: S3Config, log: Log): Promise<void> {
	try {
		await createS3Storage(config).list()[Symbol.asyncIterator]().next()
	} catch (err) {
		if (err instanceof StorageRefusal)
			throw new ConfigError(
				`${SETTING_AT_FAULT[err.reason] ?? 'S3_ENDPOINT'} cannot be used. ${err.message}`
			)
		log.error({ err }, 'Starting without the file store at S3_ENDPOINT')
	}
}
