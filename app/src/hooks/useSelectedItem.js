import { useState } from 'react';

/** Holds the list item that a sheet shows. The item outlives `close`, so the sheet keeps its content as it closes. */
export function useSelectedItem() {
    const [{ item, isOpen }, setSelection] = useState({ item: null, isOpen: false });
    return {
        item,
        isOpen,
        select: (selectedItem) => setSelection({ item: selectedItem, isOpen: true }),
        close: () => setSelection((selection) => ({ ...selection, isOpen: false })),
    };
}
