import { useChatEngine } from '../../contexts/ChatContext';
import { getTypingLabel } from '../../utils/chat/labels';
import { useStoreValue } from './useStoreValue';

export function useTypingLabel({ id, blockedUserIds }) {
    const { typing } = useChatEngine();
    const isShown = ({ threadId, person }) => threadId === id && !blockedUserIds.includes(person.id);
    return useStoreValue(typing, () => getTypingLabel(typing.state.filter(isShown).map(({ person }) => person)));
}
