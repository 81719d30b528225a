import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { createContext, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Text } from '../components/common/Text';
import { MAXIMUM_TITLE_FONT_SCALE } from '../styles/theme';
import { useRequiredContext } from './useRequiredContext';

interface ConfirmOptions {
    title: string;
    /** States what the action removes or changes. */
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmDialogProps extends ConfirmOptions {
    onAnswer: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onAnswer,
}: ConfirmDialogProps): ReactNode {
    return (
        <Modal
            transparent
            statusBarTranslucent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={() => onAnswer(false)}
        >
            <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
                <Card style={styles.dialog}>
                    <Text variant="title" role="heading" maxFontSizeMultiplier={MAXIMUM_TITLE_FONT_SCALE}>
                        {title}
                    </Text>
                    <Text isMuted>{message}</Text>
                    <View style={styles.actions}>
                        <Button
                            variant={isDestructive ? 'danger' : 'primary'}
                            label={confirmLabel}
                            onPress={() => onAnswer(true)}
                        />
                        <Button variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
                    </View>
                </Card>
            </ScrollView>
        </Modal>
    );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
    const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);
    const confirm = useCallback<Confirm>(async (options) => {
        Keyboard.dismiss();
        const isConfirmed = await new Promise<boolean>((resolve) => setDialog({ ...options, onAnswer: resolve }));
        setDialog(null);
        return isConfirmed;
    }, []);
    return (
        <ConfirmContext value={confirm}>
            {children}
            {dialog && <ConfirmDialog {...dialog} />}
        </ConfirmContext>
    );
}

export function useConfirm(): Confirm {
    return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

const styles = StyleSheet.create({
    backdrop: { backgroundColor: palette.scrim },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
    dialog: { width: '100%', maxWidth: 400, padding: spacing.xl, gap: spacing.sm, borderRadius: radius.sheet },
    actions: { gap: spacing.sm, marginTop: spacing.md },
});
