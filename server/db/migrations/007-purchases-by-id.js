// A store's notification names a purchase, and no account.
export const up = (db) =>
	db.schema.createIndex('store_purchases_by_id').on('store_purchases').column('id').execute();
