import { CHARGE_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { formatMoney } from '@sevenish/core/business/money';
import { formatCount } from '@sevenish/core/common/text';
import { useState } from 'react';
import { AppText } from '../../common/AppText';
import { FigureTile } from '../../common/FigureTile';
import { TileGrid } from '../../common/TileGrid';
import { ChipScroller } from '../ChipScroller';
import { HeroCard } from '../HeroCard';
import { CHARGE_STATUS_PROPS } from './chargeStatuses';
import { TakingsChart } from './TakingsChart';

const TILE_STATUSES = CHARGE_STATUSES.filter((status) => status !== 'paid');

/** Totals by status and the takings chart, for one of the currencies in `totals` at a time. */
export const ChargeTotals = ({ totals }) => {
    const [chosenCurrency, setChosenCurrency] = useState(null);
    const { currency, statuses, months } = totals.find((item) => item.currency === chosenCurrency) ?? totals[0];
    const currencyOptions = totals.map((item) => ({ value: item.currency, label: item.currency }));

    const tileStatuses = TILE_STATUSES.filter((status) => statuses[status].count > 0);
    const getFigureProps = (status) => ({
        value: formatMoney(statuses[status].amountMinor, currency),
        caption: formatCount(statuses[status].count, 'charge'),
    });

    return (
        <>
            {totals.length > 1 ? (
                <ChipScroller
                    label="Currency"
                    options={currencyOptions}
                    value={currency}
                    onChange={setChosenCurrency}
                />
            ) : null}
            <HeroCard icon="trending-up" label="Paid in total" {...getFigureProps('paid')} />
            {statuses.paid.count > 0 ? <TakingsChart months={months} currency={currency} /> : null}
            {tileStatuses.length > 0 ? (
                <TileGrid>
                    {tileStatuses.map((status) => (
                        <FigureTile key={status} {...CHARGE_STATUS_PROPS[status]} {...getFigureProps(status)} />
                    ))}
                </TileGrid>
            ) : null}
            <AppText role="heading" aria-level={2} variant="subtitle">
                Latest charges
            </AppText>
        </>
    );
};
