import { Parser } from 'saxen'

export interface Tag {
	/** Without its namespace's prefix. */
	name: string
	/** Empty if the tag has no such attribute. Good only until the next tag. */
	get: (attribute: string) => string
}

/** Visits each opening tag in turn, and each run of text. */
export function readXml(
	xml: Buffer | undefined,
	onTag: (tag: Tag) => void,
	onText?: (text: string) => void
): void {
	if (!xml) return
	const parser = new Parser().on('openTag', (name, all, decode) =>
		onTag({
			name: name.slice(name.indexOf(':') + 1),
			get: attribute => decode(all()[attribute] ?? '')
		})
	)
	if (onText) parser.on('text', (text, decode) => onText(decode(text)))
	parser.parse(xml.toString())
}
