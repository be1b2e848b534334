const { hash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { dirname, relative } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// Without this, a build could reuse code made with other Babel plugins or another
// server address.
config.cacheVersion = hash(
	'sha1',
	JSON.stringify([
		['./babel.config', './bundling/inline-constants'].map(file =>
			readFileSync(require.resolve(file), 'utf8')
		),
		['babel-preset-expo', 'nativewind', 'react-native-worklets'].map(
			name => require(`${name}/package.json`).version
		),
		Object.entries(process.env)
			.filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
			.sort()
	])
)

config.resolver.resolveRequest = require('./bundling/resolve-lean')

const styled = withNativeWind(config, {
	input: './global.css',
	configPath: './tailwind.config.ts',
	inlineRem: 16,
	disableTypeScriptGeneration: true
})

// This path is part of Metro's cache key. Made relative, it lets clones share.
styled.transformer.cssInterop_transformerPath = relative(
	dirname(styled.transformerPath),
	styled.transformer.cssInterop_transformerPath
)

module.exports = styled
