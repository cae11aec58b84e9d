export default function AppLock({ children }) {
	return children;
}
