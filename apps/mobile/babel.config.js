module.exports = api => {
	const production = api.env('production')
	return {
		presets: [
			['babel-preset-expo', { jsxImportSource: 'nativewind' }],
			'nativewind/babel'
		],
		// These bundle only the parts of Paper and Sentry that are imported.
		plugins: production
			? ['react-native-paper/babel', './bundling/inline-constants']
			: []
	}
}
