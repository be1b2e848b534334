import { newPassword } from '@crime-watch/contract/auth'

export const NEW_PASSWORD_HINT = `At least ${newPassword.minLength} characters. Three random words work well.`
