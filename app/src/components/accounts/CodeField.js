import { TextField } from '../common/TextField';

export const CodeField = (props) => (
    <TextField
        label="Six-digit code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...props}
    />
);
