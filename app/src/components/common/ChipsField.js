import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Row } from './Row';

/** `options` are `{ value, label, icon, hobbyName }`. With `isMultiple`, `value` is an array. */
export const ChipsField = ({ label, options, value, onChange, isMultiple = false, error, hint }) => {
    const isSelected = (optionValue) => (isMultiple ? value.includes(optionValue) : value === optionValue);

    const toggleValue = (optionValue) =>
        isSelected(optionValue) ? value.filter((other) => other !== optionValue) : [...value, optionValue];

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
                {options.map(({ value: optionValue, ...chipProps }) => (
                    <Chip
                        key={String(optionValue)}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        isSelected={isSelected(optionValue)}
                        onPress={() => onChange(isMultiple ? toggleValue(optionValue) : optionValue)}
                        {...chipProps}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
};
