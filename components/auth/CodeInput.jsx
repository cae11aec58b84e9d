import { FormInput } from '@/components/ui/input';

export default function CodeInput(props) {
	return (
		<FormInput
			inputMode="numeric"
			autoComplete="one-time-code"
			className="text-xl tracking-widest"
			{...props}
		/>
	);
}
