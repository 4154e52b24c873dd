import { memo } from 'react';
import { useSlotEntries } from '../../contexts/SlotsContext';

const SlotContent = ({ name, ...props }) =>
    useSlotEntries(name).map((Component, index) => <Component key={index} {...props} />);

/** Renders every component that features declare for the slot `name`, each with the other props. */
export const Slot = memo(SlotContent);
