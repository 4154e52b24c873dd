import { getAge, getLatestBirthDate, isMinor } from '@sevenish/core/accounts/age';
import { profileSetupSchema } from '@sevenish/core/accounts/schemas';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../common/ChipsField';
import { DateField } from '../../common/DateField';
import { FormField } from '../../common/FormField';
import { NameFields } from '../NameFields';
import { TermsField } from '../TermsField';

// The phone's date picker opens near a typical member's birth year, which saves scrolling.
const TYPICAL_AGE = 30;

const DISCOVERABLE_OPTIONS = [
    { value: false, label: 'No, keep me hidden', icon: 'eye-off-outline' },
    { value: true, label: 'Yes', icon: 'eye-outline' },
];

export const AboutStep = () => {
    const birthDate = useWatch({ name: 'birthDate' });
    const isValidDate = profileSetupSchema.shape.birthDate.safeParse(birthDate).success;
    const ageText = isValidDate ? `You're ${getAge(birthDate, new Date())}.` : 'Never shown to others.';
    return (
        <>
            <NameFields />
            <FormField
                as={DateField}
                name="birthDate"
                label="Birth date"
                initialValue={getLatestBirthDate(TYPICAL_AGE, new Date())}
                hint={`${ageText} The date can't be changed later.`}
            />
            {isValidDate && isMinor(birthDate, new Date()) ? (
                <FormField
                    as={ChipsField}
                    name="discoverable"
                    label="May others under 18 find you in Discover?"
                    options={DISCOVERABLE_OPTIONS}
                    hint="Adults can never find you there or send you a bond request."
                />
            ) : null}
            <FormField as={TermsField} name="acceptedTerms" />
        </>
    );
};
