import { CURRENCIES, getCurrencyDigits } from '@sevenish/core/business/currencies';
import { formatMoney } from '@sevenish/core/business/money';
import { parseAmount } from '@sevenish/core/business/parseAmount';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '../common/FormField';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';
import { CodeSelectField } from './CodeSelectField';

const SUGGESTED_CURRENCIES = ['EUR', 'GBP', 'USD'];

/** The `amount` and `currency` fields of the surrounding form. */
export const AmountFields = () => {
    const [amount, currency] = useWatch({ name: ['amount', 'currency'] });
    const { amountMinor } = parseAmount(amount, currency);
    return (
        <Row gap={12} style={styles.row}>
            <FormField
                as={TextField}
                name="amount"
                label="Amount"
                inputMode="decimal"
                placeholder={(0).toFixed(getCurrencyDigits(currency))}
                hint={amountMinor ? formatMoney(amountMinor, currency) : 'From 1 to 1,000,000'}
                style={styles.amount}
            />
            <FormField
                as={CodeSelectField}
                name="currency"
                label="Currency"
                options={CURRENCIES}
                suggestedCodes={SUGGESTED_CURRENCIES}
                style={styles.currency}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    amount: { flex: 3 },
    currency: { flex: 2 },
});
