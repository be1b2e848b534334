import { AwsClient } from 'aws4fetch'
import { randomBytes } from 'node:crypto'

export const hasS3 = Boolean(process.env.TEST_S3_ENDPOINT)

/** Settings for a new, empty bucket on the store at TEST_S3_ENDPOINT. */
export async function freshBucket(env = process.env) {
	const endpoint = env.TEST_S3_ENDPOINT ?? ''
	const accessKeyId = env.TEST_S3_ACCESS_KEY_ID ?? ''
	const secretAccessKey = env.TEST_S3_SECRET_ACCESS_KEY ?? ''
	const bucket = `test-${randomBytes(6).toString('hex')}`
	const client = new AwsClient({
		accessKeyId,
		secretAccessKey,
		service: 's3',
		region: 'us-east-1'
	})
	const made = await client.fetch(`${endpoint}/${bucket}`, { method: 'PUT' })
	if (!made.ok) throw new Error(await made.text())
	return {
		S3_ENDPOINT: endpoint,
		S3_BUCKET: bucket,
		S3_ACCESS_KEY_ID: accessKeyId,
		S3_SECRET_ACCESS_KEY: secretAccessKey
	}
}
