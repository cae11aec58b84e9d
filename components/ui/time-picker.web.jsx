/** The browser's own picker for an HH:mm. It reports an empty value while she is still typing. */
export function TimePicker({ label, value, onChange }) {
	return (
		<input
			type="time"
			aria-label={label}
			value={value}
			onChange={({ target }) => target.value && onChange(target.value)}
			className="min-h-11 rounded-md bg-accent px-2 font-strong text-base text-primary [color-scheme:light_dark]"
		/>
	);
}
