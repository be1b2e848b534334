import type { Premises } from '@crime-watch/contract/premises'

/** "4 Quay Street, AB1 2CD", or nothing. */
export function fullAddress({ address, postcode }: Premises): string {
	return [address, postcode].filter(Boolean).join(', ')
}

/** The (0) of "+44 (0)1632 960123" is not dialled. */
export function dialLink(phone: string): string {
	return `tel:${phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '')}`
}
