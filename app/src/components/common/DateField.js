import { usePlatform } from '../../contexts/PlatformContext';
import { useFieldBoxStyle } from '../../hooks/useFieldBoxStyle';
import { FieldFrame } from './FieldFrame';

/** A calendar date ("YYYY-MM-DD"), or with `mode="time"` a time of day ("HH:mm"). */
export const DateField = ({ mode = 'date', label, value, initialValue, onChange, error, hint, style }) => {
    const { DateInput } = usePlatform();
    const boxStyle = useFieldBoxStyle({ error });
    return (
        <FieldFrame label={label} error={error} hint={hint} style={style}>
            <DateInput
                mode={mode}
                label={label}
                value={value}
                initialValue={initialValue}
                onChange={onChange}
                style={boxStyle}
            />
        </FieldFrame>
    );
};
