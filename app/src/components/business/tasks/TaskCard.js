import { TASK_STATUS_LABELS } from '@sevenish/core/business/taskSchemas';
import { formatDay } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { Touchable } from '../../common/Touchable';

export const TaskCard = ({ task, onToggle, onOpen }) => {
    const { title, status, dueAt, isOverdue, assignee } = task;
    const isDone = status === 'done';
    return (
        <Card style={styles.card}>
            <Touchable
                role="checkbox"
                aria-label={`Done: ${title}`}
                aria-checked={isDone}
                onPress={onToggle}
                style={styles.checkbox}
            >
                <Icon
                    name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                    size={28}
                    color={isDone ? 'good' : 'quiet'}
                />
            </Touchable>
            <Touchable onPress={onOpen} style={styles.body}>
                <Column gap={4} fills>
                    <NameText color={isDone ? 'quiet' : 'text'} style={isDone && styles.doneTitle}>
                        {title}
                    </NameText>
                    <NameText variant="caption" color="quiet" isBold={false} numberOfLines={1}>
                        {assignee?.displayName ?? 'Not assigned'}
                    </NameText>
                    <Row gap={4} wraps>
                        {status === 'doing' ? (
                            <Tag icon="play" label={TASK_STATUS_LABELS.doing} color="brandText" />
                        ) : null}
                        {isOverdue ? (
                            <Tag icon="alert-circle" label={`Overdue · ${formatDay(dueAt)}`} color="bad" />
                        ) : null}
                        {dueAt && !isOverdue ? <Tag icon="calendar-outline" label={formatDay(dueAt)} /> : null}
                    </Row>
                </Column>
                {assignee ? <Avatar person={assignee} size={36} /> : null}
            </Touchable>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8 },
    checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
    doneTitle: { textDecorationLine: 'line-through' },
});
