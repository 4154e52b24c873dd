import { useState } from 'react';
import { ChipScroller } from './ChipScroller';

/** Calls `children(item)` for one of `items`, each of which has a `currency`. Chips choose among several. */
export const CurrencySwitch = ({ items, children }) => {
    const [chosenCurrency, setChosenCurrency] = useState(null);
    if (items.length === 0) {
        return null;
    }
    const item = items.find(({ currency }) => currency === chosenCurrency) ?? items[0];
    const options = items.map(({ currency }) => ({ value: currency, label: currency }));
    return (
        <>
            {items.length > 1 ? (
                <ChipScroller label="Currency" options={options} value={item.currency} onChange={setChosenCurrency} />
            ) : null}
            {children(item)}
        </>
    );
};
