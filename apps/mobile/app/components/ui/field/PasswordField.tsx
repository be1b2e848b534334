import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import { IconButton } from '../button/IconButton'
import { TextField, type TextFieldProps } from './TextField'

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps<
	Values,
	Parsed
> {
	/** Lets a password manager suggest one. */
	isNew?: boolean
}

export function PasswordField<Values extends FieldValues, Parsed>({
	isNew,
	...rest
}: Props<Values, Parsed>): ReactNode {
	const [shown, setShown] = useState(false)
	return (
		<TextField
			kind='exact'
			secureTextEntry={!shown}
			autoComplete={isNew ? 'new-password' : 'current-password'}
			trailing={
				<IconButton
					icon={shown ? EyeOff : Eye}
					label={shown ? 'Hide what is typed' : 'Show what is typed'}
					tone='quiet'
					onPress={() => setShown(!shown)}
				/>
			}
			{...rest}
		/>
	)
}
