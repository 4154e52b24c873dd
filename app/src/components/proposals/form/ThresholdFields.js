import { MAX_CAPACITY } from '@sevenish/core/events/inputSchemas';
import { getDefaultDeadline } from '@sevenish/core/proposals/deadline';
import { PAIR_SIZE } from '@sevenish/core/proposals/rules';
import { useController } from 'react-hook-form';
import { describeThreshold } from '../../../utils/proposals/labels';
import { DateTimeField } from '../../common/DateTimeField';
import { NumberField } from '../../common/NumberField';
import { SwitchRow } from '../../common/SwitchRow';

const DEFAULT_YES_COUNT = 4;

/** The form's optional `threshold`. `getOptions` returns the current options, which set the default deadline. */
export const ThresholdFields = ({ getOptions }) => {
    const { field, fieldState } = useController({ name: 'threshold' });
    const threshold = field.value;
    const isComplete = Boolean(threshold?.yesCount && threshold.deadlineAt);

    const buildDefaultThreshold = () => ({
        yesCount: DEFAULT_YES_COUNT,
        deadlineAt: getDefaultDeadline(getOptions(), new Date()).toISOString(),
    });

    return (
        <>
            <SwitchRow
                icon="people-outline"
                title="Set a minimum"
                description={isComplete ? describeThreshold(threshold) : "It's on as soon as enough say yes"}
                value={threshold !== null}
                onChange={(isEnabled) => field.onChange(isEnabled ? buildDefaultThreshold() : null)}
            />
            {threshold ? (
                <>
                    <NumberField
                        label="People needed"
                        hint="Your own yes counts."
                        min={PAIR_SIZE}
                        max={MAX_CAPACITY}
                        value={threshold.yesCount}
                        onChange={(yesCount) => field.onChange({ ...threshold, yesCount })}
                        error={fieldState.error?.yesCount?.message}
                    />
                    <DateTimeField
                        label="Deadline"
                        value={threshold.deadlineAt}
                        onChange={(deadlineAt) => field.onChange({ ...threshold, deadlineAt })}
                        error={fieldState.error?.deadlineAt?.message}
                    />
                </>
            ) : null}
        </>
    );
};
