import { useSlotEntries } from '../../contexts/SlotsContext';

/** Renders every component that features declare for the slot `name`, each with the other props. */
export const Slot = ({ name, ...props }) =>
    useSlotEntries(name).map((Component, index) => <Component key={index} {...props} />);
