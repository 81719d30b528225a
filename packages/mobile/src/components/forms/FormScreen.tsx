import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Screen, type ScreenProps } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends Omit<ScreenProps, 'footer' | 'hasBackButton'> {
    submitLabel: string;
}

/** A screen inside a `Form`. Navigate away within `onSubmit`, while the discard guard is off. */
export function FormScreen({ submitLabel, children, ...screenProps }: FormScreenProps): ReactNode {
    const { dirty, isSubmitting } = useFormikContext();
    useDiscardGuard(dirty && !isSubmitting);
    return (
        <Screen {...screenProps} hasBackButton footer={<SubmitButton label={submitLabel} />}>
            <ScrollContent isRefreshable={false}>{children}</ScrollContent>
        </Screen>
    );
}
