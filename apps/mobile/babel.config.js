module.exports = api => {
	const production = api.env('production')
	return {
		presets: [
			['babel-preset-expo', { jsxImportSource: 'nativewind' }],
			'nativewind/babel'
		],
		// Bundles only the Paper components that are imported.
		plugins: production ? ['react-native-paper/babel'] : []
	}
}
