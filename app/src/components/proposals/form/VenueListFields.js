import { MAX_OPTION_COUNT } from '@sevenish/core/proposals/rules';
import { Fragment } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Banner } from '../../common/Banner';
import { SettingsRow } from '../../common/SettingsRow';
import { PlaceFields } from './PlaceFields';
import { VenueTimeFields } from './VenueTimeFields';

export const EMPTY_VENUE = { label: '', point: null, suggestedTimes: [], customTimes: [] };

/** The options of a new proposal, grouped by place so that a place is entered once for all its times. */
export const VenueListFields = ({ suggestions, places, hobbyName }) => {
    const { fields, append, remove } = useFieldArray({ name: 'venues' });
    const venues = useWatch({ name: 'venues' });
    const timeCount = venues.flatMap((venue) => [...venue.suggestedTimes, ...venue.customTimes]).length;
    const isFull = timeCount >= MAX_OPTION_COUNT;
    return (
        <>
            {fields.map(({ id }, index) => (
                <Fragment key={id}>
                    {fields.length > 1 ? (
                        <Banner
                            icon="location"
                            message={`Place ${index + 1} of ${fields.length}`}
                            action={{
                                label: 'Remove',
                                'aria-label': `Remove place ${index + 1}`,
                                onPress: () => remove(index),
                            }}
                        />
                    ) : null}
                    <VenueTimeFields name={`venues.${index}`} suggestions={suggestions} isFull={isFull} />
                    <PlaceFields prefix={`venues.${index}.`} places={places} hobbyName={hobbyName} />
                </Fragment>
            ))}
            {isFull || fields.length >= MAX_OPTION_COUNT ? null : (
                <SettingsRow
                    icon="add"
                    title="Offer another place"
                    description="With its own times"
                    trailing={null}
                    onPress={() => append(EMPTY_VENUE, { shouldFocus: false })}
                />
            )}
        </>
    );
};
