// A browser is slow to make its first date format. This gets that done while the app's script is on its way.
new Intl.DateTimeFormat(undefined, { dateStyle: 'full' }).format();
