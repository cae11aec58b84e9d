// A record's own `changedAt` says which notes she has replaced.
export const up = (db) => db.schema.alterTable('records').dropColumn('settled_notes').execute();
