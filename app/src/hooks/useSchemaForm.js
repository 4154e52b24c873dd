import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Creates a react-hook-form form that is validated by a schema from core. */
export const useSchemaForm = (schema, defaultValues, options) =>
    useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched', ...options });
