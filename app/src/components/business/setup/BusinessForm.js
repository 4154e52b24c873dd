import { businessInputSchema } from '@sevenish/core/business/businessSchemas';
import { COUNTRIES, findCountry } from '@sevenish/core/business/countries';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { saveBusiness } from '../../../services/businessService';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { TextField } from '../../common/TextField';
import { CodeSelectField } from '../CodeSelectField';

const CATEGORIES = [
    { label: 'Sports coaching', icon: 'tennisball-outline' },
    { label: 'Fitness', icon: 'barbell-outline' },
    { label: 'Music and dance', icon: 'musical-notes-outline' },
    { label: 'Arts and crafts', icon: 'color-palette-outline' },
    { label: 'Tutoring', icon: 'school-outline' },
    { label: 'Tours and trips', icon: 'trail-sign-outline' },
    { label: 'Venue hire', icon: 'business-outline' },
    { label: 'Other', icon: 'shapes-outline' },
].map((category) => ({ ...category, value: category.label }));

const SUGGESTED_COUNTRIES = ['GB', 'US', 'DE', 'IN'];

const getCountryName = (code) => findCountry(code).name;

/** The screen that sets up a business or edits its `details`. `children` introduce the fields. */
export const BusinessForm = ({ details, onSaved, children, ...screenProps }) => {
    const form = useSchemaForm(businessInputSchema, details);
    const save = useApiMutation(saveBusiness, {
        invalidates: ['/me'],
        successMessage: 'Business saved',
        onSuccess: onSaved,
    });
    return (
        <FormScreen form={form} mutation={save} {...screenProps}>
            {children}
            <FormField
                as={TextField}
                name="name"
                label="Business name"
                hint="Customers see it on requests and receipts."
                autoCapitalize="words"
            />
            <FormField as={ChipsField} name="category" label="Category" options={CATEGORIES} />
            <FormField
                as={CodeSelectField}
                name="country"
                label="Country"
                options={COUNTRIES}
                suggestedCodes={SUGGESTED_COUNTRIES}
                formatValue={getCountryName}
            />
        </FormScreen>
    );
};
