export const PRINT_ACTION = { label: 'Print or save PDF', icon: 'printer' };

/** Opens the browser's print dialog for some HTML alone. The dialog chooses the paper, and can save a PDF. */
export async function printPage({ name, html }) {
	const frame = Object.assign(document.createElement('iframe'), {
		title: name,
		srcdoc: html,
		sandbox: 'allow-same-origin allow-modals',
		style: 'position: fixed; width: 0; height: 0; border: 0',
	});
	await new Promise((resolve) => {
		frame.onload = resolve;
		document.body.append(frame);
	});
	frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
	frame.contentWindow.print();
}
