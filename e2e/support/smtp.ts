import { simpleParser } from 'mailparser'
import { once } from 'node:events'
import type { Socket } from 'node:net'
import { SMTPServer } from 'smtp-server'

import { freePort } from '../../scripts/free-port.ts'
import type { Service } from '../../scripts/service.ts'
import { type Email, pollForEmail, toEmail } from './mailbox.ts'

export interface Smtp extends Service {
	url: string
	received: Email[]
	/** The newest to this address, waiting for one if there is none. */
	emailTo: (address: string) => Promise<Email>
}

/** A mail server on loopback that keeps all that it accepts. */
export async function startSmtp(): Promise<Smtp> {
	const port = await freePort()
	const received: Email[] = []
	const connections = new Set<Socket>()
	const { server } = new SMTPServer({
		disabledCommands: ['STARTTLS', 'AUTH'],
		disableReverseLookup: true,
		onData(stream, _, done) {
			simpleParser(stream).then(mail => {
				received.push(toEmail(mail))
				done()
			}, done)
		}
		// A sender that is killed resets its connection.
	}).on('error', () => {})
	server.on('connection', (socket: Socket) => {
		connections.add(socket.on('close', () => connections.delete(socket)))
	})

	const smtp: Smtp = {
		url: `smtp://127.0.0.1:${port}`,
		received,
		emailTo: address =>
			pollForEmail(address, () =>
				received.findLast(email => email.to === address)
			),
		async start() {
			await once(server.listen(port, '127.0.0.1'), 'listening')
		},
		async stop() {
			const closed = once(server.close(), 'close')
			for (const socket of connections) socket.destroy()
			await closed
		}
	}
	await smtp.start()
	return smtp
}
