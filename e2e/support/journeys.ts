import { type Locator, type Page, expect } from '@playwright/test'

export interface Credentials {
	email: string
	password: string
}

export function button(page: Page, name: string): Locator {
	return page.getByRole('button', { name, exact: true })
}

export function field(page: Page, name: string): Locator {
	return page.getByRole('textbox', { name, exact: true })
}

export function heading(page: Page, name: string): Locator {
	return page.getByRole('heading', { name, exact: true })
}

export function tile(page: Page, name: string): Locator {
	return page.getByTestId(`tile-${name}`)
}

/** Fills in text fields by their labels. */
export async function fillIn(
	page: Page,
	values: Record<string, string>
): Promise<void> {
	for (const [label, value] of Object.entries(values))
		await field(page, label).fill(value)
}

export async function enterPin(page: Page, pin: string): Promise<void> {
	for (const digit of pin) await button(page, digit).click()
}

/** From Quick-login setup. */
export async function choosePin(page: Page, pin: string): Promise<void> {
	await expect(heading(page, 'Choose a PIN')).toBeVisible()
	await enterPin(page, pin)
	await expect(heading(page, 'Enter it again')).toBeVisible()
	await enterPin(page, pin)
	await expect(heading(page, 'Enter it again')).toBeHidden()
}

/** From Welcome to Home, or to the screen that the address names. */
export async function signIn(
	page: Page,
	{ email, password }: Credentials,
	pin?: string
): Promise<void> {
	await fillIn(page, { 'Email address': email, Password: password })
	await button(page, 'Sign in').click()
	if (pin) return choosePin(page, pin)
	await button(page, 'Skip for now').click()
	await expect(heading(page, 'Choose a PIN')).toBeHidden()
}

/** A cold start, which ends on Unlock. */
export async function restart(page: Page, url = '/app'): Promise<void> {
	await page.goto(url)
	await expect(heading(page, 'Welcome back')).toBeVisible()
}

/** A cold start at an address, unlocked by someone who has set no PIN. */
export async function reopen(
	page: Page,
	{ password }: Credentials,
	url?: string
): Promise<void> {
	await restart(page, url)
	await fillIn(page, { Password: password })
	await button(page, 'Unlock').click()
	await expect(heading(page, 'Welcome back')).toBeHidden()
}
