import { MAX_AGE, MIN_AGE } from '@sevenish/core/accounts/age';
import { FieldFrame } from './FieldFrame';
import { SliderField } from './SliderField';

/** `value` is `{ minAge, maxAge }`. Moving one bound past the other moves both. */
export const AgeRangeField = ({ value: { minAge, maxAge }, onChange, error, hint }) => (
    <FieldFrame error={error} hint={hint}>
        <SliderField
            label="Youngest age"
            value={minAge}
            min={MIN_AGE}
            max={MAX_AGE}
            onChange={(age) => onChange({ minAge: age, maxAge: Math.max(age, maxAge) })}
        />
        <SliderField
            label="Oldest age"
            value={maxAge}
            min={MIN_AGE}
            max={MAX_AGE}
            onChange={(age) => onChange({ minAge: Math.min(age, minAge), maxAge: age })}
        />
    </FieldFrame>
);
