import { loadFeatures } from '../features.ts'

const BUILT_IN = [
	{ usage: 'serve', summary: 'Serve the API, the public pages and the app' },
	{
		usage: 'backup FILE',
		summary: 'Save the database, the files and the secret to one new file'
	},
	{
		usage: 'restore FILE [--replace]',
		summary: 'Load a backup while stopped; --replace erases what is there'
	}
]

export async function help(): Promise<string> {
	const features = await loadFeatures()
	const declared = features.flatMap(feature => feature.commands ?? [])
	return [
		'Usage: crime-watch COMMAND',
		...[...BUILT_IN, ...declared].map(
			({ usage, summary }) => `  ${usage}\n      ${summary}`
		),
		'Settings come from the environment: see docs/deploy.md.'
	].join('\n\n')
}
