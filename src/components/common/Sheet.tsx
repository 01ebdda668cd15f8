import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { size, space } from '../../theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const PAN_THRESHOLD = 10;

export interface SheetProps {
  visible: boolean;
  /** Called on the close button, a swipe down, a tap outside, Escape and Android's back. */
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

/**
 * As tall as its content, which scrolls once it fills the screen. The Modal around it supplies what a bottom sheet
 * lacks: the dialog role, holding and returning focus, Escape and Android's back.
 */
export function Sheet({ visible, onClose, title, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Modal
      visible={visible}
      onRequestClose={onClose}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <DoubleTapGuard transitionKey={visible}>
          <View
            style={StyleSheet.absoluteFill}
            // Takes the web Modal's initial focus. Focusing Close while the sheet is off screen would scroll its container.
            tabIndex={-1}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <BottomSheet
            // An open sheet keeps its old position, or closes, when the device rotates.
            key={width}
            onClose={onClose}
            enablePanDownToClose
            // By default the pan activates in any direction, and on Android cancels the drag of a slider.
            activeOffsetY={[-PAN_THRESHOLD, PAN_THRESHOLD]}
            failOffsetX={[-PAN_THRESHOLD, PAN_THRESHOLD]}
            topInset={insets.top + space.lg}
            keyboardBlurBehavior="restore"
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal: Math.max(0, (width - size.column) / 2) }}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                onAccessibilityEscape={onClose}
                style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
              >
                <Row>
                  <Text preset="heading" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} style={styles.close} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </DoubleTapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The library's own background and handle announce themselves as sliders, in English. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: { backgroundColor: colors.page, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: space.lg, paddingTop: space.sm, paddingHorizontal: space.lg },
  title: { flex: 1 },
  close: { alignSelf: 'flex-start', margin: -space.sm, outlineOffset: -space.xs },
}));
