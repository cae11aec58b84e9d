// Use a MeasuredView for `onLayout`, or for a style that is not plain CSS. A browser's View has neither.
export { KeyboardAvoidingView, Pressable, Text, View, View as MeasuredView } from 'react-native';
