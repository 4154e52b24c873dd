import { useController } from 'react-hook-form';

/** Binds a field component (`value`, `onChange`, `error`) to `name` in the surrounding form, or in `control`. */
export const FormField = ({ as: Field, name, control, ...props }) => {
    const { field, fieldState } = useController({ name, control });
    const error = fieldState.error?.message ?? fieldState.error?.root?.message;
    return <Field value={field.value} onChange={field.onChange} onBlur={field.onBlur} error={error} {...props} />;
};
