import { StyleSheet } from 'react-native';
import { TextField } from '../common/TextField';

export const CodeField = (props) => (
    <TextField
        label="Six-digit code"
        placeholder="••••••"
        inputStyle={styles.digits}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...props}
    />
);

const styles = StyleSheet.create({
    digits: { minHeight: 56, fontSize: 24, fontWeight: '700', letterSpacing: 12, textAlign: 'center' },
});
