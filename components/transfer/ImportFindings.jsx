import { Field } from '@/components/ui/field';
import { List, Row } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';

function placesOf({ places, count }) {
	const more = count - places.length;
	return [...places, ...(more > 0 ? [`and ${more.toLocaleString()} more`] : [])].join('\n');
}

/** What was recognised in a file, how it was converted, and what was skipped and why. */
export default function ImportFindings({ fields, symptoms, remarks, skipped }) {
	return (
		<>
			{fields.length + symptoms.length > 0 && (
				<Field label="Recognised">
					<List>
						{fields.length > 0 && <Row title="About each day" detail={fields.join(', ')} />}
						{symptoms.length > 0 && <Row title="Symptoms" detail={symptoms.join(', ')} />}
					</List>
				</Field>
			)}
			{remarks.length > 0 && <Notice message={remarks.join(' ')} />}
			{skipped.length > 0 && (
				<Field label="Skipped">
					<List>
						{skipped.map((group) => (
							<Row key={group.reason} title={group.reason} detail={placesOf(group)} />
						))}
					</List>
				</Field>
			)}
		</>
	);
}
