import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

import {
	readSecret,
	writeSecret
} from '@/services/storage/secure-store.service'

// Proofs outlive sign-out, so a shared phone must not keep the address itself.
function nameFor(email: string): string {
	return `proof.${bytesToHex(sha256(utf8ToBytes(email)))}`
}

export async function deviceProofFor(
	email: string
): Promise<string | undefined> {
	return (await readSecret<string>(nameFor(email))) ?? undefined
}

export function keepDeviceProof(email: string, proof: string): Promise<void> {
	return writeSecret(nameFor(email), proof)
}
