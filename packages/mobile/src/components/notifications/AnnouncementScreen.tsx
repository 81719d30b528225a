import { announcementSchema, MAXIMUM_ANNOUNCEMENT_LENGTH } from '@homestand/shared/schemas/notification';
import { spacing } from '@homestand/shared/theme/tokens';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { useSendAnnouncement } from '../../state/notifications/useSendAnnouncement';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { Chip } from '../common/Chip';
import { navigateBack } from '../common/ScreenHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { FormSwitchField } from '../forms/FormSwitchField';
import { FormTextField } from '../forms/FormTextField';

const SUGGESTED_MESSAGES = ['Running 15 minutes late', 'Rain delay', 'We’re on as scheduled', 'Ready for pickup'];

/** Hidden once there is text, which a tap would replace. */
function SuggestedMessages(): ReactNode {
    const [{ value }, , { setValue }] = useField<string>('message');
    if (value) return null;
    return (
        <View style={styles.suggestions}>
            {SUGGESTED_MESSAGES.map((message) => (
                <Chip key={message} label={message} onPress={() => setValue(message)} />
            ))}
        </View>
    );
}

export function AnnouncementScreen(): ReactNode {
    const { name } = useTeam();
    const showToast = useToast();
    const { mutateAsync: sendAnnouncement } = useSendAnnouncement();
    if (!useIsStaff()) return <StaffOnlyScreen title="Message team" />;
    return (
        <Form
            initialValues={{ message: '', isUrgent: true }}
            schema={announcementSchema}
            errorMessages={{ RATE_LIMITED: 'That’s a lot of messages. Try again in an hour.' }}
            onSubmit={async (announcement) => {
                await sendAnnouncement(announcement);
                showToast('Message sent to the team.');
                navigateBack();
            }}
        >
            <FormScreen title="Message team" subtitle={`To everyone on ${name}`} submitLabel="Send message">
                <FormTextField name="message" label="Message" multiline maxLength={MAXIMUM_ANNOUNCEMENT_LENGTH} />
                <SuggestedMessages />
                <RowCard>
                    <FormSwitchField
                        name="isUrgent"
                        label="Also send by email or text"
                        hint="Reaches families right away, even with the app closed"
                    />
                </RowCard>
            </FormScreen>
        </Form>
    );
}

const styles = StyleSheet.create({
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
