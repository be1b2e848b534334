import pLimit from 'p-limit'
import sharp, { type Sharp } from 'sharp'

import { ATTACHMENT_LIMITS } from '@crime-watch/contract/attachments'

import { Refusal } from '#access/refusal'

export const THUMBNAIL_TYPE = 'image/webp'

/** Each image type that is taken, and the format in which it is kept. */
export const KEPT_AS = {
	'image/jpeg': 'jpeg',
	'image/png': 'png',
	'image/apng': 'png',
	'image/gif': 'png',
	'image/webp': 'webp',
	'image/tiff': 'jpeg',
	'image/avif': 'jpeg'
} as const

export type ImageFormat = (typeof KEPT_AS)[keyof typeof KEPT_AS]

export interface CleanImage {
	full: Buffer
	thumbnail: Buffer
	width: number
	height: number
}

const { longEdge, thumbnailEdge, megapixels } = ATTACHMENT_LIMITS
const WITHIN = { fit: 'inside', withoutEnlargement: true } as const

// No image is read twice, so the cache would only hold memory and open files.
sharp.cache(false)
// An image that the app has not compressed costs far more memory to redraw.
const inTurn = { small: pLimit(2), large: pLimit(1) }

function unreadable(): never {
	throw new Refusal(
		415,
		'wrong_type',
		'That image is damaged or cannot be read. Try another copy.'
	)
}

async function redraw(source: Sharp, format: ImageFormat): Promise<CleanImage> {
	const { data: full, info } = await source
		.autoOrient()
		.resize(longEdge, longEdge, WITHIN)
		.toFormat(format, format === 'png' ? {} : { quality: 85 })
		.toBuffer({ resolveWithObject: true })
		.catch(unreadable)
	const thumbnail = await sharp(full)
		.resize(thumbnailEdge, thumbnailEdge, WITHIN)
		.webp({ quality: 75, effort: 2 })
		.toBuffer()
	return { full, thumbnail, width: info.width, height: info.height }
}

/** Keeps the pixels, upright, and nothing else: no location and no hidden payload. */
export async function cleanImage(
	path: string,
	format: ImageFormat
): Promise<CleanImage> {
	const source = sharp(path, { limitInputPixels: false, failOn: 'error' })
	const { width, height } = await source.metadata().catch(unreadable)
	if (width * height > megapixels * 1e6)
		throw new Refusal(
			413,
			'too_large',
			`An image can be up to ${megapixels} megapixels, and that one is larger.`
		)
	const size = Math.max(width, height) > longEdge ? 'large' : 'small'
	return await inTurn[size](redraw, source, format)
}
