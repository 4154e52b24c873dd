import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useApiList } from '../../../hooks/useApiList';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { businessQueries, updateTask } from '../../../services/businessService';
import { showSuccessToast } from '../../../utils/toasts';
import { EmptyState } from '../../common/EmptyState';
import { FloatingButton } from '../../common/FloatingButton';
import { QueryList } from '../../common/QueryList';
import { ChipScroller } from '../ChipScroller';
import { Toolbar } from '../Toolbar';
import { TaskCard } from './TaskCard';

const FILTERS = [
    { value: 'unfinished', label: 'To do', emptyTitle: 'Nothing to do' },
    { value: 'mine', label: 'Mine', emptyTitle: 'Nothing is assigned to you' },
    { value: 'overdue', label: 'Overdue', emptyTitle: 'Nothing is overdue' },
    { value: 'done', label: 'Done', emptyTitle: 'Nothing is finished yet' },
];

const toggleStatus = (task) => ({ ...task, status: task.status === 'done' ? 'open' : 'done' });

export const TasksTab = ({ dashboard: { groupId } }) => {
    const navigation = useNavigation();
    const [filter, setFilter] = useState('unfinished');
    const query = useApiList(businessQueries.tasks(groupId, filter));
    const toggle = useApiMutation(({ id, status }) => updateTask(id, { status }), {
        invalidates: [`/groups/${groupId}`],
        onSuccess: ({ status }) => showSuccessToast(status === 'done' ? 'Task done' : 'Task reopened'),
    });
    const pendingTask = toggle.isPending ? toggle.variables : null;
    const { emptyTitle } = FILTERS.find(({ value }) => value === filter);

    return (
        <>
            <Toolbar>
                <ChipScroller label="Show" options={FILTERS} value={filter} onChange={setFilter} />
            </Toolbar>
            <QueryList
                key={filter}
                query={query}
                renderItem={(task) => (
                    <TaskCard
                        task={task.id === pendingTask?.id ? pendingTask : task}
                        onToggle={() => toggle.mutate(toggleStatus(task))}
                        onOpen={() => navigation.navigate('EditTask', { groupId, taskId: task.id })}
                    />
                )}
                empty={
                    <EmptyState
                        icon="checkbox-outline"
                        title={emptyTitle}
                        message="Tap + to add a task for you or your staff."
                    />
                }
                hasFloatingButton
            />
            <FloatingButton label="New task" onPress={() => navigation.navigate('CreateTask', { groupId })} />
        </>
    );
};
