import { clamp } from '@sevenish/core/common/numbers';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextField } from './TextField';

/** A whole number, typed or stepped. `value` is null while the field is empty. */
export const NumberField = ({ label, value, onChange, min = 0, max = Infinity, step = 1, ...props }) => {
    const stepValue = (delta) => onChange(clamp((value ?? 0) + delta, min, max));

    const handleText = (text) => {
        // Thousands separators are dropped. Any other non-digit, such as a decimal point, rejects the edit.
        const digits = text.trim().replace(/[\s,.](?=\d{3}(\D|$))/g, '');
        if (/^\d{0,9}$/.test(digits)) {
            onChange(digits === '' ? null : Number(digits));
        }
    };

    return (
        <TextField
            label={label}
            value={String(value ?? '')}
            onChange={handleText}
            inputMode="numeric"
            trailing={
                <Row gap={0}>
                    <IconButton
                        icon="remove"
                        label={`Decrease ${label}`}
                        disabled={value <= min}
                        onPress={() => stepValue(-step)}
                    />
                    <IconButton
                        icon="add"
                        label={`Increase ${label}`}
                        disabled={value >= max}
                        onPress={() => stepValue(step)}
                    />
                </Row>
            }
            {...props}
        />
    );
};
