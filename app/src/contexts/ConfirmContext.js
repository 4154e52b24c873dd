import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmDialog } from '../components/common/ConfirmDialog';

const ConfirmContext = createContext(null);

export const ConfirmProvider = ({ children }) => {
    const [request, setRequest] = useState(null);
    const confirm = useCallback((options) => new Promise((resolve) => setRequest({ options, resolve })), []);

    const handleAnswer = (isConfirmed) => {
        setRequest(null);
        request.resolve(isConfirmed);
    };

    return (
        <ConfirmContext value={confirm}>
            {children}
            {request ? <ConfirmDialog {...request.options} onAnswer={handleAnswer} /> : null}
        </ConfirmContext>
    );
};

/** Returns `confirm({ title, message, confirmLabel, cancelLabel })`, which resolves to a boolean. */
export const useConfirm = () => useContext(ConfirmContext);
