import { useContext, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { InvalidFieldsContext } from '../../contexts/InvalidFieldsContext';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

/** Puts a label (and `valueLabel`) above a control, and its error or hint and counter below. */
export const FieldFrame = ({ label, valueLabel, error, hint, counter, style, children }) => {
    const frameRef = useRef(null);
    const registerInvalidField = useContext(InvalidFieldsContext);
    useEffect(() => (error ? registerInvalidField?.(frameRef.current) : undefined), [error, registerInvalidField]);

    return (
        <Column ref={frameRef} style={style}>
            {label ? (
                <Row>
                    <AppText variant="small" isBold style={styles.filling}>
                        {label}
                    </AppText>
                    {valueLabel ? (
                        <AppText color="brandText" isBold>
                            {valueLabel}
                        </AppText>
                    ) : null}
                </Row>
            ) : null}
            {children}
            {error || hint || counter ? (
                <Row style={styles.notes}>
                    <AppText
                        role={error ? 'alert' : undefined}
                        variant="caption"
                        color={error ? 'bad' : 'quiet'}
                        style={styles.filling}
                    >
                        {error ?? hint}
                    </AppText>
                    <AppText variant="caption" color="quiet">
                        {counter}
                    </AppText>
                </Row>
            ) : null}
        </Column>
    );
};

const styles = StyleSheet.create({
    filling: { flex: 1, minWidth: 0 },
    notes: { alignItems: 'flex-start', marginTop: -4 },
});
