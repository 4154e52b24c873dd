import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { InvalidFieldsContext } from '../../contexts/InvalidFieldsContext';
import { Column } from './Column';
import { ScrollContent } from './ScrollContent';

const measureTop = (view, ancestorView) =>
    new Promise((resolve) => view.measureLayout(ancestorView, (left, top) => resolve(top)));

/** The scrolling body of a form. When `submitCount` changes, it scrolls to the topmost field that has an error. */
export const FormContent = ({ submitCount, children }) => {
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    const invalidViewsRef = useRef(new Set());

    const registerInvalidField = useCallback((view) => {
        invalidViewsRef.current.add(view);
        return () => invalidViewsRef.current.delete(view);
    }, []);

    useEffect(() => {
        if (submitCount > 0 && invalidViewsRef.current.size > 0) {
            const measurements = [...invalidViewsRef.current].map((view) => measureTop(view, contentRef.current));
            Promise.all(measurements).then((tops) => scrollRef.current?.scrollTo({ y: Math.min(...tops) }));
        }
    }, [submitCount]);

    return (
        <ScrollContent ref={scrollRef}>
            <Column ref={contentRef} gap={GUTTER} style={styles.content}>
                <InvalidFieldsContext value={registerInvalidField}>{children}</InvalidFieldsContext>
            </Column>
        </ScrollContent>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
