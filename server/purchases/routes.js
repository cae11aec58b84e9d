import { purchaseClaimSchema } from '@evenkeel/core/schemas/purchase';
import { Refusal } from '../http/refusal.js';
import { describeFault } from '../http/replyToError.js';
import { applyReceipt, confirmDelivery } from './applyReceipt.js';
import { fetchReceipt } from './receipts.js';
import { storeUnreachable } from './refusals.js';

export async function purchasesRoutes(app, { services }) {
	app.post(
		'/purchases/verify',
		{ schema: { summary: 'Verify a store token, and grant what it paid for', body: purchaseClaimSchema } },
		async (request) => {
			const logFault = (error) => request.log.error({ fault: describeFault(error) }, 'store failed');
			const receipt = await fetchReceipt(services, request.body.storeToken).catch((error) => {
				if (error instanceof Refusal) throw error;
				logFault(error);
				throw storeUnreachable();
			});
			const granted = await applyReceipt(services, request.user.id, receipt);
			// She has what she paid for either way, and the next check confirms again.
			await confirmDelivery(receipt).catch(logFault);
			return granted;
		},
	);
}
