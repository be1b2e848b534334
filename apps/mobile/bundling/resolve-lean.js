/** Code that the app never runs, by the package that imports it. */
const UNUSED = [
	// Translations.
	{ from: 'zod', name: /\/locales\/index\./ },
	// Session replay and the feedback form.
	{
		from: '@sentry/browser',
		name: /^@sentry\/(replay|replay-canvas|feedback)$|^\.\/feedbackA?[sS]ync\./
	},
	// Tracing for servers and AI services.
	{
		from: '@sentry/core',
		name: /^\.\/(tracing\/(ai|\w+-ai|openai|google-genai|lang\w+)|integrations\/(mcp-server|express|http|postgresjs|supabase))[/.]/
	},
	// A logo inside a QR code.
	{ from: 'react-native-qrcode-svg', name: /^react-native-svg\/css$/ },
	// Months that scroll.
	{ from: 'react-native-calendar-picker', name: /^recyclerlistview$/ }
]

/** Reached by both `import` and `require`, which would bundle two builds. */
const ONE_BUILD = 'react-hook-form'

function isUnused(importer, name) {
	const path = importer.replaceAll('\\', '/')
	return UNUSED.some(
		unused =>
			unused.name.test(name) &&
			path.includes(`/node_modules/${unused.from}/`)
	)
}

/** Metro's resolver, leaving out what would only make the bundle larger. */
module.exports = (context, name, platform) => {
	if (isUnused(context.originModulePath, name)) return { type: 'empty' }
	const isESMImport = context.isESMImport || name === ONE_BUILD
	return context.resolveRequest({ ...context, isESMImport }, name, platform)
}
