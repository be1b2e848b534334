import KeyRound from 'lucide-react-native/icons/key-round'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { ChoiceList } from '@/components/ui/list/ChoiceList'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { usePreferences } from '@/hooks/usePreferences'
import { useSession } from '@/hooks/useSession'
import { useSignOut } from '@/hooks/useSignOut'
import type { ScreenProps } from '@/navigation/navigation.types'
import { optionsFrom } from '@/utils/options'

const THEMES = optionsFrom({
	system: 'Same as this device',
	light: 'Light',
	dark: 'Dark'
})

export function Profile({ navigation }: ScreenProps<'Profile'>): ReactNode {
	const me = useMe()
	const { theme, setTheme } = usePreferences()
	const { lock } = useSession()
	const signOut = useSignOut()

	return (
		<Page title='Profile'>
			<View className='items-center gap-1 pb-2'>
				<View className='pb-2'>
					<PersonAvatar person={me} size='large' />
				</View>
				<PersonName person={me} variant='heading' />
				<Text tone='quiet' className='max-w-full text-center'>
					{me.email}
				</Text>
			</View>
			<Section title='Appearance'>
				<ChoiceList
					label='Appearance'
					options={THEMES}
					value={theme}
					onChange={setTheme}
				/>
			</Section>
			<Section title='This device'>
				<Card rows>
					<Row
						icon={KeyRound}
						title='Quick login'
						preview='Set a PIN or use your fingerprint.'
						onPress={() => navigation.navigate('QuickLogin')}
					/>
					<Row
						icon={LockKeyhole}
						title='Lock now'
						preview='Before you hand the phone to someone else.'
						onPress={lock}
					/>
				</Card>
			</Section>
			<Button
				label='Sign out'
				variant='outline'
				icon={LogOut}
				onPress={signOut}
			/>
		</Page>
	)
}
