import { RequestError } from '@homestand/shared/api/client';
import { signInSchema } from '@homestand/shared/schemas/account';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { Form } from '../Form';
import { FormTextField } from '../FormTextField';
import { SubmitButton } from '../SubmitButton';

function submitEmail(email, onSubmit = jest.fn()) {
    renderWithProviders(
        <Form initialValues={{ email, password: 'secret' }} schema={signInSchema} onSubmit={onSubmit}>
            <FormTextField name="email" label="Email" />
            <SubmitButton label="Sign in" />
        </Form>
    );
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    return onSubmit;
}

test('shows a schema issue beside its field', async () => {
    submitEmail('dana');
    expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
});

test('submits the parsed values', async () => {
    const onSubmit = submitEmail(' Dana@Example.com ');
    await waitFor(() =>
        expect(onSubmit).toHaveBeenCalledWith({ email: 'dana@example.com', password: 'secret' }, expect.anything())
    );
});

test('shows a failed request in the user’s words and keeps the typed text', async () => {
    submitEmail(
        'dana@example.com',
        jest.fn().mockRejectedValue(new RequestError(0, { code: 'SERVER_UNREACHABLE', message: 'timeout' }))
    );
    expect(await screen.findByText(/Can’t reach Homestand/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});
