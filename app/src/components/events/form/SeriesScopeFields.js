import { useFormContext, useFormState } from 'react-hook-form';
import { Banner } from '../../common/Banner';
import { ChipsField } from '../../common/ChipsField';
import { SCOPE_OPTIONS } from '../eventDisplay';
import { RepeatFields } from './RepeatFields';

const RECURRENCE_NAMES = ['frequency', 'untilDate'];

/** Chooses which dates of a series an edit changes. How it repeats can change only together with the later dates. */
export const SeriesScopeFields = ({ scope, onChangeScope }) => {
    const { setValue } = useFormContext();
    const { defaultValues, dirtyFields } = useFormState({ name: RECURRENCE_NAMES });

    const selectScope = (nextScope) => {
        if (nextScope === 'single') {
            RECURRENCE_NAMES.forEach((name) => setValue(name, defaultValues[name], { shouldDirty: true }));
        }
        onChangeScope(nextScope);
    };

    return (
        <>
            <ChipsField
                label="Change"
                options={SCOPE_OPTIONS}
                value={scope}
                onChange={selectScope}
                hint={
                    scope === 'single' ? 'Include later dates to change how often it repeats, or when it stops.' : null
                }
            />
            {scope === 'following' ? <RepeatFields isSeries /> : null}
            {RECURRENCE_NAMES.some((name) => dirtyFields[name]) ? (
                <Banner
                    icon="warning-outline"
                    color="caution"
                    message="Dates that still fit keep their answers. Any others are cancelled, and those going are told."
                />
            ) : null}
        </>
    );
};
