import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** A name or title in a row. It is left-aligned, so that right-to-left text stays beside its avatar or icon. */
export const NameText = ({ style, ...props }) => <AppText isBold style={[styles.name, style]} {...props} />;

const styles = StyleSheet.create({
    name: { textAlign: 'left' },
});
