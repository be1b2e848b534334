import type { Page } from '@playwright/test'

/** Doubles all text, as a phone's setting does. Resolves to the way back. */
export async function doubleText(page: Page): Promise<() => Promise<void>> {
	const sheet = await page.evaluateHandle(() => {
		const rules = [...document.body.querySelectorAll('*')]
			.filter(
				element =>
					element.matches('input, textarea, select') ||
					[...element.childNodes].some(node => node instanceof Text)
			)
			.map((element, index) => {
				const { fontSize, lineHeight } = getComputedStyle(element)
				element.setAttribute('data-doubled', String(index))
				return `[data-doubled="${index}"] {
					font-size: calc(2 * ${fontSize}) !important;
					line-height: calc(2 * ${lineHeight}) !important
				}`
			})
		const doubled = new CSSStyleSheet()
		doubled.replaceSync(rules.join(''))
		document.adoptedStyleSheets.push(doubled)
		return doubled
	})
	return () =>
		sheet.evaluate(doubled => {
			doubled.disabled = true
			for (const element of document.querySelectorAll('[data-doubled]')) {
				element.removeAttribute('data-doubled')
			}
		})
}

/** Text that is cut off, with no ellipsis and no way to scroll to the rest. */
export function clippedText(page: Page): Promise<string[]> {
	return page.evaluate(() => {
		const SLACK = 2
		const AXES = [
			{ overflow: 'overflowX', start: 'left', end: 'right' },
			{ overflow: 'overflowY', start: 'top', end: 'bottom' }
		] as const

		function isClipped(element: Element, axis: (typeof AXES)[number]) {
			const range = document.createRange()
			range.selectNodeContents(element)
			const text = range.getBoundingClientRect()
			for (
				let box: Element | null = element;
				box;
				box = box.parentElement
			) {
				const style = getComputedStyle(box)
				const shortened =
					style.textOverflow === 'ellipsis' ||
					style.webkitLineClamp !== 'none'
				if (shortened || /auto|scroll/.test(style[axis.overflow]))
					return false
				if (style[axis.overflow] === 'visible') continue
				const edges = box.getBoundingClientRect()
				// A box of a pixel or less holds words for screen readers alone.
				if (edges.width <= 1 || edges.height <= 1) return false
				if (
					text[axis.start] < edges[axis.start] - SLACK ||
					text[axis.end] > edges[axis.end] + SLACK
				) {
					return true
				}
			}
			return false
		}

		return [...document.querySelectorAll('[data-doubled]')]
			.filter(
				element =>
					element.checkVisibility({
						opacityProperty: true,
						visibilityProperty: true
					}) &&
					!element.closest(
						'[aria-hidden="true"], input, textarea, select'
					) &&
					AXES.some(axis => isClipped(element, axis))
			)
			.map(element => element.textContent)
	})
}
