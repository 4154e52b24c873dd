import { useController } from 'react-hook-form';
import { AgeRangeField } from '../common/AgeRangeField';

/** Binds AgeRangeField to `minAge` and `maxAge` in the surrounding form. */
export const AgeLimitFields = (props) => {
    const { field: minAgeField } = useController({ name: 'minAge' });
    const { field: maxAgeField, fieldState } = useController({ name: 'maxAge' });

    const handleChange = ({ minAge, maxAge }) => {
        minAgeField.onChange(minAge);
        maxAgeField.onChange(maxAge);
    };

    return (
        <AgeRangeField
            value={{ minAge: minAgeField.value, maxAge: maxAgeField.value }}
            onChange={handleChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
};
