import { TaskForm } from '../../components/business/tasks/TaskForm';
import { QueryScreen } from '../../components/common/QueryScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { businessQueries, createTask } from '../../services/businessService';

const TITLE = 'New task';

const BLANK_TASK = { title: '', assigneeId: null, dueAt: null, status: 'open' };

export const CreateTaskScreen = ({ route }) => {
    const { groupId } = route.params;
    return (
        <QueryScreen title={TITLE} query={useApiQuery(businessQueries.dashboard(groupId))}>
            {(dashboard) => (
                <TaskForm
                    title={TITLE}
                    dashboard={dashboard}
                    task={BLANK_TASK}
                    saveTask={(values) => createTask(groupId, values)}
                />
            )}
        </QueryScreen>
    );
};
