import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palettes, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';

import { DiscButton } from './DiscButton';
import { Text } from './Text';
import { ToneContext, usePalette } from './tone';

export const SHEET_SPRING = { damping: 26, stiffness: 300, mass: 0.9, overshootClamping: true };

/** Told when a sheet is up, since screen readers must then keep out of the screen under it. */
export const SheetOpenContext = createContext<(isOpen: boolean) => void>(noop);

interface Props {
  title: string;
  onClose(): void;
  /** For content that scrolls. Without it the sheet is as high as its content. */
  height?: number | `${number}%`;
  children: ReactNode;
}

/** Open for as long as it is rendered. Only its head drags it, so lists and pickers inside are free. */
export function Sheet({ title, onClose, height, children }: Props): ReactNode {
  const tone = use(ToneContext);
  const reportOpen = use(SheetOpenContext);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    reportOpen(true);
    return () => reportOpen(false);
  }, [reportOpen]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [isFocused, onClose]);

  const Body = height ? View : BottomSheetView;
  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      onDismiss={onClose}
      topInset={insets.top + spacing.xs}
      snapPoints={height ? [height] : undefined}
      enableDynamicSizing={!height}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      animationConfigs={SHEET_SPRING}
      backdropComponent={Backdrop}
      backgroundComponent={({ style }) => (
        <View style={[style, styles.paper, { backgroundColor: palettes[tone].sheet }]} />
      )}
      handleComponent={() => (
        <ToneContext value={tone}>
          <Grabber />
          <View style={styles.head}>
            <Text role="heading" variant="heading" centered confined style={styles.fill}>
              {title}
            </Text>
            <DiscButton
              bare
              icon="close"
              iconColor={palettes[tone].secondary}
              label="Close"
              onPress={onClose}
            />
          </View>
        </ToneContext>
      )}
    >
      <Body
        onAccessibilityEscape={onClose}
        style={[!!height && styles.fill, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <ToneContext value={tone}>{children}</ToneContext>
      </Body>
    </BottomSheetModal>
  );
}

export function Grabber(): ReactNode {
  return <View style={[styles.grabber, { backgroundColor: usePalette().outline }]} />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      opacity={0.45}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const styles = StyleSheet.create({
  paper: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  grabber: {
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: 2,
    alignSelf: 'center',
  },
  head: {
    paddingLeft: TOUCH_TARGET + spacing.sm,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fill: { flex: 1 },
});
