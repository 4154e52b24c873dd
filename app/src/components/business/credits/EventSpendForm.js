import { eventSpendFormSchema } from '@sevenish/core/business/creditSchemas';
import { getCurrencyDigits } from '@sevenish/core/business/currencies';
import { toMajorUnits } from '@sevenish/core/business/money';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getMoneyPaths, spendForEvent } from '../../../services/paymentService';
import { Banner } from '../../common/Banner';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { TextField } from '../../common/TextField';
import { AmountFields } from '../AmountFields';
import { AttendedEventField } from './AttendedEventField';

/** Returns undefined if `eventId` is given but not listed, so that another event is never preselected for it. */
const findInitialEvent = (events, eventId) =>
    eventId
        ? events.find(({ id }) => id === eventId)
        : (events.find((event) => event.spentCount < event.checkedInCount) ?? events[0]);

const toAmountText = ({ amountMinor, currency }) =>
    toMajorUnits(amountMinor, currency).toFixed(getCurrencyDigits(currency));

/** A recurring class usually keeps its price, so the amount is the latest one spent for the same title. */
function buildDefaultValues(events, event, defaultCurrency) {
    const lastSpend =
        event?.lastSpend ?? events.find((other) => other.title === event?.title && other.lastSpend)?.lastSpend;
    return {
        eventId: event?.id ?? '',
        amount: lastSpend ? toAmountText(lastSpend) : '',
        currency: lastSpend?.currency ?? defaultCurrency,
        reason: event?.title ?? '',
    };
}

export const EventSpendForm = ({ title, dashboard: { groupId, business }, events, initialEventId, onSpent }) => {
    const initialEvent = findInitialEvent(events, initialEventId);
    const form = useSchemaForm(
        eventSpendFormSchema,
        buildDefaultValues(events, initialEvent, business.defaultCurrency),
    );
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
