import { z } from 'zod'

export const PAGE_SIZE = { usual: 50, most: 200 } as const

export const pageQuery = z.object({
	cursor: z.string().max(2000).optional(),
	limit: z.coerce
		.number()
		.int()
		.min(1)
		.max(PAGE_SIZE.most)
		.default(PAGE_SIZE.usual)
})
export type PageQuery = z.infer<typeof pageQuery>

export interface Page<Item> {
	items: Item[]
	next: string | null
}

export function pageOf<Item extends z.ZodType>(item: Item) {
	return z.object({ items: z.array(item), next: z.string().nullable() })
}
