import { useNavigation } from '@react-navigation/native';
import { TASK_STATUS_LABELS, taskInputSchema } from '@sevenish/core/business/taskSchemas';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { TextField } from '../../common/TextField';
import { DueDateField } from './DueDateField';

const STATUS_OPTIONS = Object.entries(TASK_STATUS_LABELS).map(([value, label]) => ({ value, label }));

/** The screen that creates or edits `task`. `saveTask` gets the form's values. */
export const TaskForm = ({ dashboard: { groupId, team }, task, saveTask, ...screenProps }) => {
    const navigation = useNavigation();
    const { title, assigneeId, dueAt, status } = task;
    const form = useSchemaForm(taskInputSchema, { title, assigneeId, dueAt, status });
    const save = useApiMutation(saveTask, {
        invalidates: [`/groups/${groupId}`],
        onSuccess: () => navigation.goBack(),
    });
    const assigneeOptions = [
        { value: null, label: 'Nobody' },
        ...team.map((person) => ({ value: person.id, label: person.displayName, icon: 'person-outline' })),
    ];
    return (
        <FormScreen form={form} mutation={save} submitLabel="Save" {...screenProps}>
            <FormField as={TextField} name="title" label="Title" placeholder="Book the courts for March" />
            <FormField as={ChipsField} name="assigneeId" label="Assign to" options={assigneeOptions} />
            <FormField as={DueDateField} name="dueAt" />
            <FormField as={ChipsField} name="status" label="Status" options={STATUS_OPTIONS} />
        </FormScreen>
    );
};
