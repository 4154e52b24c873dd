import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AppText } from './AppText';
import { Button } from './Button';
import { Footer } from './Footer';
import { FormContent } from './FormContent';
import { Screen } from './Screen';

/** A Screen of FormFields. `form` comes from useSchemaForm; `mutation` (useApiMutation) gets the parsed values. */
export const FormScreen = ({ form, mutation, submitLabel, submitIcon, isSubmitDisabled, children, ...screenProps }) => {
    const { isDirty, errors, submitCount } = useFormState({ control: form.control });
    // A ref, because the mutation's onSuccess navigates before any state change has rendered.
    const isSavingRef = useRef(false);
    useDiscardGuard({ isDirty, isSaved: () => isSavingRef.current });

    const saveValues = (values) => {
        isSavingRef.current = true;
        mutation.mutate(values, {
            onError: () => {
                isSavingRef.current = false;
            },
        });
    };

    const hasRejectedFields = submitCount > 0 && Object.keys(errors).length > 0;
    return (
        <Screen background="card" {...screenProps}>
            <FormProvider {...form}>
                <FormContent submitCount={submitCount}>{children}</FormContent>
            </FormProvider>
            <Footer>
                {hasRejectedFields ? (
                    <AppText variant="small" color="bad" isCentered>
                        Check the fields marked in red.
                    </AppText>
                ) : null}
                <Button
                    label={submitLabel}
                    icon={submitIcon}
                    isBusy={mutation.isPending}
                    disabled={isSubmitDisabled}
                    onPress={() => form.handleSubmit(saveValues)()}
                />
            </Footer>
        </Screen>
    );
};
