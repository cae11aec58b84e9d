import { MOST_HELD } from '@evenkeel/core/schemas/signIn';

/** The local value that holds the server's proofs of changes to her account. */
export const PROOFS = 'proofs';

/** The change stands even if a full phone cannot keep its proof. */
export const keepProof = (local, proof) =>
	local
		.update(PROOFS, (held) =>
			held?.includes(proof) ? held : [...(held ?? []), proof].slice(-MOST_HELD.proofs),
		)
		.catch(() => {});
