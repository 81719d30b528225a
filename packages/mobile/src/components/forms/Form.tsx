import { RequestError } from '@homestand/shared/api/client';
import { Formik, type FormikErrors, type FormikHelpers, type FormikValues } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import type { z } from 'zod';
import { getErrorMessage, type ErrorMessages } from '../../services/errorMessages';

interface FormProps<Values, Schema extends z.ZodType> extends PropsWithChildren {
    initialValues: Values;
    /** The schema that the server validates with. Its issues appear beside the field of the same name. */
    schema: Schema;
    /** Converts field values, which are mostly text, to the schema's input. */
    convertValues?: (values: Values) => unknown;
    onSubmit: (input: z.output<Schema>, helpers: FormikHelpers<Values>) => Promise<unknown>;
    errorMessages?: ErrorMessages;
    /** Error code to the field that shows it. Any other error appears above the submit button. */
    errorFields?: Record<string, keyof Values & string>;
}

export function Form<Values extends FormikValues, Schema extends z.ZodType>(props: FormProps<Values, Schema>): ReactNode {
    const { initialValues, schema, convertValues = (values) => values, onSubmit, errorMessages, errorFields, children } = props;

    function validateValues(values: Values): FormikErrors<Values> {
        const errors: Record<string, string> = {};
        for (const { path, message } of schema.safeParse(convertValues(values)).error?.issues ?? []) {
            errors[String(path[0])] ??= message;
        }
        return errors as FormikErrors<Values>;
    }

    async function submitValues(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
        helpers.setStatus(undefined);
        try {
            await onSubmit(schema.parse(convertValues(values)), helpers);
        } catch (error) {
            const fieldName = error instanceof RequestError ? errorFields?.[error.code] : undefined;
            const message = getErrorMessage(error, errorMessages);
            if (fieldName) helpers.setFieldError(fieldName, message);
            else helpers.setStatus(message);
        }
    }

    return (
        <Formik initialValues={initialValues} validate={validateValues} validateOnBlur={false} onSubmit={submitValues}>
            <>{children}</>
        </Formik>
    );
}
