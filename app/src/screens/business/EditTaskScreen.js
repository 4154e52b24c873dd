import { TaskForm } from '../../components/business/tasks/TaskForm';
import { QueryScreen } from '../../components/common/QueryScreen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { businessQueries, deleteTask, updateTask } from '../../services/businessService';
import { UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';

const TITLE = 'Edit task';

export const EditTaskScreen = ({ navigation, route }) => {
    const { groupId, taskId } = route.params;
    const dashboardQuery = useApiQuery(businessQueries.dashboard(groupId));
    const taskQuery = useApiQuery(businessQueries.task(taskId), UNCACHED_QUERY_OPTIONS);
    const deletion = useApiMutation(deleteTask, {
        invalidates: [`/groups/${groupId}`],
        successMessage: 'Task deleted',
        // Unlike goBack, popTo does not ask about unsaved edits.
        onSuccess: () => navigation.popTo('BusinessDashboard', { groupId, tab: 'tasks' }),
    });

    const confirmDeletion = () => {
        const question = {
            title: 'Delete this task?',
            message: taskQuery.data.title,
            confirmLabel: 'Delete',
        };
        deletion.confirmAndMutate(question, taskId);
    };

    const renderForm = (dashboard, task) => (
        <TaskForm
            title={TITLE}
            actions={[{ icon: 'trash-outline', label: 'Delete task', onPress: confirmDeletion }]}
            dashboard={dashboard}
            task={task}
            saveTask={(values) => updateTask(taskId, values)}
        />
    );

    return (
        <QueryScreen title={TITLE} query={dashboardQuery}>
            {(dashboard) => (
                <QueryScreen title={TITLE} query={taskQuery}>
                    {(task) => renderForm(dashboard, task)}
                </QueryScreen>
            )}
        </QueryScreen>
    );
};
