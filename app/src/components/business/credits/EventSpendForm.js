import { eventSpendFormSchema } from '@sevenish/core/business/creditSchemas';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getMoneyPaths, spendForEvent } from '../../../services/paymentService';
import { Banner } from '../../common/Banner';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { TextField } from '../../common/TextField';
import { AmountFields } from '../AmountFields';
import { AttendedEventField } from './AttendedEventField';

export const EventSpendForm = ({ title, dashboard: { groupId, business }, events, onSpent }) => {
    const firstEvent = events.find((event) => event.spentCount < event.checkedInCount) ?? events[0];
    const form = useSchemaForm(eventSpendFormSchema, {
        eventId: firstEvent.id,
        amount: '',
        currency: business.defaultCurrency,
        reason: firstEvent.title,
    });
    const spend = useApiMutation((values) => spendForEvent(groupId, values), {
        invalidates: getMoneyPaths(groupId),
        onSuccess: onSpent,
    });

    const suggestReason = (event) => {
        if (!form.getFieldState('reason').isDirty) {
            form.setValue('reason', event.title);
        }
    };

    return (
        <FormScreen title={title} form={form} mutation={spend} submitLabel="Spend credit" submitIcon="ticket-outline">
            <Banner message="The amount comes off the credit of each customer who is checked in, once." />
            <AmountFields />
            <FormField as={TextField} name="reason" label="Reason" />
            <FormField as={AttendedEventField} name="eventId" events={events} onSelectEvent={suggestReason} />
        </FormScreen>
    );
};
