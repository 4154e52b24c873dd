import { creditFormSchema } from '@sevenish/core/business/creditSchemas';
import { AmountFields } from '../../components/business/AmountFields';
import { HeroCard } from '../../components/business/HeroCard';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { TextField } from '../../components/common/TextField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeCredit, getMoneyPaths } from '../../services/paymentService';

const TEXTS_BY_KIND = {
    cash: {
        title: 'Add credit',
        icon: 'cash',
        label: 'Paid outside the app by',
        placeholder: 'Cash at the court',
        successMessage: 'Credit added',
    },
    spend: {
        title: 'Spend credit',
        icon: 'ticket',
        label: 'From the credit of',
        placeholder: 'Private lesson',
        successMessage: 'Credit spent',
    },
};

/** Adds to or spends from one customer's credit. The `kind` param is "cash" or "spend". */
export const ChangeCreditScreen = ({ navigation, route }) => {
    const { groupId, customerId, customerName = 'Your customer', kind, currency } = route.params;
    const { title, icon, label, placeholder, successMessage } = TEXTS_BY_KIND[kind];
    const form = useSchemaForm(creditFormSchema, { amount: '', currency, reason: '' });
    const change = useApiMutation((values) => changeCredit(groupId, { ...values, customerId, kind }), {
        invalidates: getMoneyPaths(groupId),
        successMessage,
        onSuccess: () => navigation.goBack(),
    });
    return (
        <FormScreen title={title} form={form} mutation={change} submitLabel={title}>
            <HeroCard icon={icon} label={label} value={customerName} />
            <AmountFields />
            <FormField
                as={TextField}
                name="reason"
                label="Reason"
                placeholder={placeholder}
                hint="The customer sees this in their credit history."
            />
        </FormScreen>
    );
};
