const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod
} = require('expo/config-plugins')
const { mkdir, writeFile } = require('node:fs/promises')
const { join } = require('node:path')

// A debug build also needs plain HTTP for Metro, and has to trust a developer's
// own certificate authority, which Android otherwise ignores.
const RULES = {
	main: { plainHttp: false, trusts: ['system'] },
	debug: { plainHttp: true, trusts: ['system', 'user'] }
}

const xml = ({ plainHttp, trusts }) => `<network-security-config>
	<base-config cleartextTrafficPermitted="${plainHttp}">
		<trust-anchors>${trusts.map(source => `<certificates src="${source}"/>`).join('')}</trust-anchors>
	</base-config>
</network-security-config>
`

async function writeRules(config) {
	for (const [build, rules] of Object.entries(RULES)) {
		const folder = join(
			config.modRequest.platformProjectRoot,
			'app/src',
			build,
			'res/xml'
		)
		await mkdir(folder, { recursive: true })
		await writeFile(join(folder, 'network_security.xml'), xml(rules))
	}
	return config
}

function nameRules(config) {
	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
		config.modResults
	)
	application.$['android:networkSecurityConfig'] = '@xml/network_security'
	return config
}

module.exports = config =>
	withAndroidManifest(
		withDangerousMod(config, ['android', writeRules]),
		nameRules
	)
