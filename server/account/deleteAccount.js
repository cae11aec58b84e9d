import { withLockedUser } from '../db/users.js';

/** Removes her from every table at once. Rows that name her id go by cascade, and the hashed ones are found here. */
export function deleteAccount({ db, keys }, userId) {
	return withLockedUser(db, userId, async (trx, { id, email }) => {
		const subjects = [email, id].map((subject) => keys.hash('limit', subject));
		await trx.deleteFrom('rate_limits').where('subject_hash', 'in', subjects).execute();
		await trx.deleteFrom('sign_in_codes').where('email_hash', '=', keys.hash('email', email)).execute();
		await trx.deleteFrom('users').where('id', '=', id).execute();
	});
}
