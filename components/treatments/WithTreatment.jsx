import { WithRecord } from '@/components/ui/with-record';

export default function WithTreatment(props) {
	return <WithRecord entity="treatments" noun="treatment" {...props} />;
}
