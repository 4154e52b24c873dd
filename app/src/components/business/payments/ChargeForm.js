import { useNavigation } from '@react-navigation/native';
import { chargeFormSchema } from '@sevenish/core/business/chargeSchemas';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { chargeCustomers, getMoneyPaths } from '../../../services/paymentService';
import { Banner } from '../../common/Banner';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { TextField } from '../../common/TextField';
import { AmountFields } from '../AmountFields';
import { BusinessStatusBanner } from '../BusinessStatusBanner';
import { CustomersField } from '../customers/CustomersField';

export const ChargeForm = ({ title, dashboard: { groupId, business }, initialNamesById }) => {
    const navigation = useNavigation();
    const form = useSchemaForm(chargeFormSchema, {
        customerIds: Object.keys(initialNamesById),
        amount: '',
        currency: business.defaultCurrency,
        description: '',
    });
    const customerCount = useWatch({ control: form.control, name: 'customerIds' }).length;
    const isBatch = customerCount > 1;
    const charge = useApiMutation((values) => chargeCustomers(groupId, values), {
        invalidates: getMoneyPaths(groupId),
        successMessage: isBatch ? `${customerCount} payment requests sent` : 'Payment request sent',
        onSuccess: () => navigation.goBack(),
    });
    return (
        <FormScreen
            title={title}
            form={form}
            mutation={charge}
            submitLabel={isBatch ? `Send ${customerCount} payment requests` : 'Send payment request'}
            submitIcon="paper-plane-outline"
        >
            <BusinessStatusBanner business={business} />
            <FormField as={CustomersField} name="customerIds" groupId={groupId} initialNamesById={initialNamesById} />
            <AmountFields />
            <FormField as={TextField} name="description" label="Description" placeholder="Ten group lessons" />
            <Banner
                icon="wallet-outline"
                color="quiet"
                message="Each customer pays this amount in the app, and it becomes their credit with you."
            />
        </FormScreen>
    );
};
