import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { useDialogStore } from '@/stores/dialog';
import { closeSheet, type Sheet, useSheetStore } from '@/stores/sheet';
import { Button } from './Button';
import { RoundButton } from './RoundButton';
import { Rising } from './Rising';
import { Text } from './Text';
import { ToastView } from './ToastView';

type OpenQuestion = NonNullable<ReturnType<typeof useDialogStore.getState>['open']>;

function DialogView({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
  answer,
}: OpenQuestion): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50 p-6">
      <View className="max-h-full w-full max-w-sm rounded-[20px] bg-card">
        <ScrollView contentContainerClassName="gap-2 p-6">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text selectable tone="muted" className="mb-3 text-center">
            {message}
          </Text>
          <Button kind={destructive ? 'danger' : 'filled'} label={confirmLabel} onPress={() => answer(true)} />
          {cancelLabel !== null && <Button kind="quiet" label={cancelLabel} onPress={() => answer(false)} />}
        </ScrollView>
      </View>
    </View>
  );
}

function SheetView({ title, content }: Sheet): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: top + 24 }}>
        <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} className="absolute inset-0" />
        <Rising style={{ flexShrink: 1, width: '100%', maxWidth: 480, alignSelf: 'center' }}>
          <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: bottom }}>
            <View className="flex-row items-center gap-2 py-2 pl-5 pr-2">
              <Text role="heading" variant="subheading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <RoundButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </View>
            {content}
          </View>
        </Rising>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The sheet, the dialog and the toast. They share one modal, since iOS cannot open one while another closes. */
export function Overlays(): ReactNode {
  const sheet = useSheetStore((state) => state.open);
  const question = useDialogStore((state) => state.open);
  useEffect(() => () => useDialogStore.getState().open?.answer(false), []);

  if (!sheet && !question) return <ToastView />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={(question ?? sheet)?.title}
      onRequestClose={() => (question ? question.answer(false) : closeSheet())}
    >
      {sheet && <SheetView {...sheet} />}
      {question && <DialogView {...question} />}
      <ToastView />
    </Modal>
  );
}
