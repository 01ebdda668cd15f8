import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { LargeTitle, TopBar, type LargeTitleProps, type TopBarProps } from './ScreenHeader';
import { ScrollContainer } from './ScrollIntoView';
import { MaxTextScaleContext } from './Text';

/** The footer stays in view, so at full scale it would leave a small phone no room for the content. */
const MAX_FOOTER_TEXT_SCALE = 1.5;

interface ScrollingContentProps {
  /** Turns on pull to refresh, which spins until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

interface ScreenProps extends Partial<TopBarProps>, LargeTitleProps, ScrollingContentProps {
  /** Stays in view under the content: the screen's main action. */
  footer?: ReactNode;
  /** Turn off for a screen with a list of its own, which then also pads itself. */
  scroll?: boolean;
}

/** A page in a centred column, clear of the system bars and the keyboard. With `exit` its title sits in a top bar. */
export function Screen({ exit, onExit, footer, scroll = true, onRefresh, children, ...heading }: ScreenProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabBar ? 0 : bottom;
  // Without a footer the content scrolls under the home bar, and its end stays clear of it.
  const contentInset = scroll && !footer ? bottomInset : 0;
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottomInset - contentInset,
    paddingLeft: left,
  };
  const largeTitle = !exit && heading.title ? <LargeTitle {...heading} /> : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        {exit && (
          <View style={styles.column}>
            <TopBar exit={exit} onExit={onExit} {...heading} />
          </View>
        )}
        {scroll ? (
          <ScrollingContent onRefresh={onRefresh}>
            <View style={[styles.column, styles.content, exit && styles.underTopBar, { marginBottom: contentInset }]}>
              {largeTitle}
              {children}
            </View>
          </ScrollingContent>
        ) : (
          <View style={[styles.column, styles.fill]}>
            {largeTitle && <View style={styles.fixedTitle}>{largeTitle}</View>}
            {children}
          </View>
        )}
        {footer ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.footerFrame}
            contentContainerStyle={[styles.column, styles.footer]}
          >
            <MaxTextScaleContext value={MAX_FOOTER_TEXT_SCALE}>{footer}</MaxTextScaleContext>
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function ScrollingContent({ onRefresh, children }: ScrollingContentProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );

  return (
    <ScrollContainer
      // A keyboard can then scroll a page that has no controls.
      tabIndex={0}
      style={styles.scroll}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.grow}
    >
      {children}
    </ScrollContainer>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scroll: { outlineColor: colors.accent, outlineOffset: -space.xxs },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  underTopBar: { paddingTop: space.xs },
  fixedTitle: { padding: space.lg, paddingBottom: space.sm },
  footerFrame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  footer: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
}));
