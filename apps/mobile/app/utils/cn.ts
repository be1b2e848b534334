import { type ClassValue, clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

const merge = extendTailwindMerge({
	extend: { theme: { spacing: ['gutter', 'control'] } }
})

/** Joins class names. Of two that set the same thing, the later wins. */
export function cn(...classes: ClassValue[]): string {
	return merge(clsx(classes))
}
