import { useCallback, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { RADII, SPACING } from '@Constants/theme';
import { DialogContext, type DialogRequest, type ShowDialog } from '@Contexts/DialogContext';
import { createStyles } from '@Hooks/createStyles';
import { useShortcutHandler } from '@Hooks/useShortcutHandler';

interface OpenDialog extends DialogRequest {
  resolveAction: (actionIndex: number) => void;
}

const CANCEL_INDEX = -1;

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [dialog, setDialog] = useState<OpenDialog>();

  const showDialog = useCallback<ShowDialog>(
    (request) =>
      new Promise((resolve) => {
        setDialog({ ...request, resolveAction: (index) => resolve(request.actions[index]?.value) });
      }),
    [],
  );

  function closeDialog(actionIndex: number): void {
    dialog?.resolveAction(actionIndex);
    setDialog(undefined);
  }

  useShortcutHandler(dialog !== undefined, ({ type }) => {
    if (type === 'close') closeDialog(CANCEL_INDEX);
    return true;
  });

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={dialog !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={() => closeDialog(CANCEL_INDEX)}
        >
          <ScrollView style={styles.backdrop} contentContainerStyle={styles.backdropContent}>
            <View role="alertdialog" style={styles.dialog}>
              <AppText role="heading" variant="title">
                {dialog.title}
              </AppText>
              {dialog.message !== undefined && (
                <AppText variant="paragraph" color="textSecondary">
                  {dialog.message}
                </AppText>
              )}
              <View style={styles.actions}>
                {dialog.actions.map(({ value, label, isDestructive }, index) => {
                  const variant = index === 0 ? 'primary' : 'secondary';
                  return (
                    <Button
                      key={value}
                      label={label}
                      variant={isDestructive ? 'destructive' : variant}
                      onPress={() => closeDialog(index)}
                    />
                  );
                })}
                <Button
                  label={dialog.cancelLabel ?? 'Cancel'}
                  variant="plain"
                  isCompact
                  onPress={() => closeDialog(CANCEL_INDEX)}
                />
              </View>
            </View>
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  backdropContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
